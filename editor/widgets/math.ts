import { createElement, type Attributes } from './dom';

/** `source` includes its `$` or `$$` delimiters, and is shown as text when KaTeX cannot parse it. */
export function renderMath(source: string, attributes: Attributes = {}): HTMLElement {
  const displayMode = source.startsWith('$$');
  const className = displayMode ? 'math math-display' : 'math';
  const sourceElement = createElement('span', { class: 'math-source' }, [source]);
  const element = createElement('span', { class: className, ...attributes }, [sourceElement]);
  const delimiterLength = displayMode ? 2 : 1;
  const formula = source.slice(delimiterLength, -delimiterLength).replace(/\n[ \t>]*/g, '\n');

  // The dynamic import defers the evaluation of KaTeX until a note has a formula.
  import('katex')
    .then(({ default: katex }) => {
      katex.render(formula, element, { displayMode, strict: false, maxSize: 50 });
    })
    .catch(() => element.replaceChildren(sourceElement));
  return element;
}
