import { isMap, isScalar, isSeq, parseDocument } from 'yaml';

import { getLinkAttributes, getTagAttributes } from '@/editor/rendering/inlineAttributes';
import { isWebUrl, parseWikiLink } from '@/editor/syntax/linkNodes';
import { createTapAttributes } from '@/editor/taps/tapAction';
import type { FrontMatter } from '@/services/markdown/frontMatter';
import { parseProperties } from '@/services/markdown/properties';

import { createElement, type Child } from './dom';
import type { RenderContext } from './renderContext';

const toggleAttributes = createTapAttributes({ type: 'toggleFold' });

function renderBlock(title: string, isExpanded: boolean, chips: Child[]): HTMLElement {
  const toggle = createElement(
    'span',
    {
      class: 'properties-toggle',
      role: 'button',
      'aria-expanded': `${isExpanded}`,
      ...toggleAttributes,
    },
    [title],
  );
  const attributes = { class: 'properties', ...(!isExpanded && toggleAttributes) };
  return createElement('div', attributes, [toggle, ...chips]);
}

function listValues(node: unknown): string[] {
  return (isSeq(node) ? node.items : [node])
    .map((item) => (isScalar(item) ? String(item.value ?? '').trim() : ''))
    .filter(Boolean);
}

function renderValue(context: RenderContext, value: string): Child {
  if (isWebUrl(value)) {
    const label = value.replace(/^https?:\/\/(www\.)?/, '');
    return createElement('span', getLinkAttributes(context, value), [label]);
  }
  const link = value.indexOf(']]') === value.length - 2 ? parseWikiLink(value, 0) : null;
  return link
    ? createElement('span', getLinkAttributes(context, link.target), [link.label])
    : value;
}

function renderValueChips(context: RenderContext, yamlText: string): HTMLElement[] {
  const { errors, contents } = parseDocument(yamlText, { schema: 'failsafe', uniqueKeys: false });
  if (errors.length > 0 || !isMap(contents)) return [];
  return contents.items.flatMap((pair) => {
    const [name = ''] = listValues(pair.key);
    const values = listValues(pair.value).flatMap((value) => [', ', renderValue(context, value)]);
    if (values.length === 0 || /^tags?$/i.test(name)) return [];
    const nameElement = createElement('span', { class: 'chip-name' }, [`${name} · `]);
    return createElement('span', { class: 'chip' }, [nameElement, ...values.slice(1)]);
  });
}

export function renderPropertyHeader(title: string): HTMLElement {
  return renderBlock(title, true, []);
}

export function renderPropertyChips(
  context: RenderContext,
  title: string,
  frontMatter: FrontMatter,
) {
  const { tags } = parseProperties(context.readText({ from: 0, to: frontMatter.to }));
  return renderBlock(title, false, [
    ...tags.map((tag) => createElement('span', getTagAttributes(tag), [`#${tag}`])),
    ...renderValueChips(context, context.readText(frontMatter.yamlRange)),
  ]);
}
