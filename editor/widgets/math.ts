import type Katex from 'katex';

import { createElement, type Attributes } from './dom';

declare const katex: typeof Katex;

/**
 * KaTeX and its fonts are half of the page, so `build.mts` puts them in a template, where they are
 * not compiled. The first call moves them into the document, which defines the global `katex`.
 */
function loadKatex(): typeof Katex {
  const template = document.querySelector<HTMLTemplateElement>('#katex-assets');
  if (template) document.head.prepend(template.content);
  return katex;
}

/** `source` includes its `$` or `$$` delimiters, and is shown as text when KaTeX cannot parse it. */
export function renderMath(source: string, attributes: Attributes = {}): HTMLElement {
  const displayMode = source.startsWith('$$');
  const className = displayMode ? 'math math-display' : 'math';
  const sourceElement = createElement('span', { class: 'math-source' }, [source]);
  const element = createElement('span', { class: className, ...attributes }, [sourceElement]);
  const delimiterLength = displayMode ? 2 : 1;
  const formula = source.slice(delimiterLength, -delimiterLength).replace(/\n[ \t>]*/g, '\n');

  try {
    loadKatex().render(formula, element, { displayMode, strict: false, maxSize: 50 });
  } catch {
    element.replaceChildren(sourceElement);
  }
  return element;
}
