export type Attributes = Record<string, string>;
export type Child = Node | string;

/** String children become text nodes, so note text is never parsed as HTML. */
export function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  attributes: Attributes = {},
  children: Child[] = [],
): HTMLElementTagNameMap[TagName] {
  const element = document.createElement(tagName);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  element.append(...children);
  return element;
}

/** `name` is one of the icons in styles/icons.css. */
export function createIcon(name: string): HTMLElement {
  return createElement('span', { class: `icon icon-${name}`, 'aria-hidden': 'true' });
}
