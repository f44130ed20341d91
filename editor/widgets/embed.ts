import type { WidgetType } from '@codemirror/view';

import { getLabel } from '@/editor/host/appearance';
import {
  resourceField,
  serializeLink,
  type LoadedEmbed,
  type LoadedImage,
} from '@/editor/host/resources';
import type { EditorLink } from '@/editor/messages';
import { createTapAttributes } from '@/editor/taps/tapAction';
import type { LinkTarget } from '@/services/markdown/linkTarget';

import { createElement, createIcon, type Attributes, type Child } from './dom';
import { MemoizedWidget } from './memoizedWidget';
import type { RenderContext } from './renderContext';

/** A note that is embedded deeper, or inside itself, shows only its title. */
const MAX_EMBED_DEPTH = 2;
const SIZE_HINT_PATTERN = /(?:^|\\?\|)\s*(\d+)(?:x(\d+))?\s*$/;

const UNAVAILABLE_STATES = {
  missing: { icon: 'file-x', labelName: 'embedMissing' },
  offline: { icon: 'cloud-off', labelName: 'embedOffline' },
  failed: { icon: 'triangle-alert', labelName: 'embedFailed' },
} as const;

interface Embed {
  target: LinkTarget;
  label: string;
}

type RenderNote = (context: Omit<RenderContext, 'readText'>, text: string) => Child[];

function getEmbedLink({ sourcePath }: RenderContext, { target }: Embed): EditorLink {
  return { ...target, sourcePath };
}

function findContent({ state }: RenderContext, link: EditorLink): LoadedEmbed | undefined {
  return state.field(resourceField).embeds.get(serializeLink(link));
}

function getOpenAttributes(link: EditorLink): Attributes {
  return createTapAttributes({ type: 'openLink', link });
}

function renderImage(link: EditorLink, label: string, image: LoadedImage): HTMLElement {
  const [, hintWidth, hintHeight] = SIZE_HINT_PATTERN.exec(label) ?? [];
  const element = createElement('img', {
    src: image.dataUri,
    alt: label.replace(SIZE_HINT_PATTERN, '') || link.path,
    class: link.subpath === 'invert' ? 'inverted-in-dark' : '',
    draggable: 'false',
    ...getOpenAttributes(link),
  });
  // An SVG can have no width of its own.
  const width = Number(hintWidth ?? image.width);
  element.style.width = width > 0 ? `${width}px` : '100%';
  element.style.aspectRatio = hintHeight
    ? `${width} / ${hintHeight}`
    : `${image.width} / ${image.height}`;
  return element;
}

function renderRow(link: EditorLink, icon: string, title: string, caption: string): HTMLElement {
  return createElement('span', { class: 'embed-row', role: 'button', ...getOpenAttributes(link) }, [
    createElement('span', { class: 'embed-tile' }, [createIcon(icon)]),
    createElement('span', { class: 'embed-text' }, [
      createElement('span', { class: 'embed-title' }, [title]),
      createElement('span', { class: 'embed-caption' }, [caption]),
    ]),
  ]);
}

function renderContent(context: RenderContext, embed: Embed, renderNote: RenderNote): Child[] {
  const { state, embedKeys } = context;
  const link = getEmbedLink(context, embed);
  const content = findContent(context, link);
  const name = link.path.split('/').at(-1) || link.subpath;
  switch (content?.kind) {
    case undefined:
      return [renderRow(link, 'file', name, getLabel(state, 'embedLoading'))];
    case 'unavailable': {
      const { icon, labelName } = UNAVAILABLE_STATES[content.reason];
      return [renderRow(link, icon, name, getLabel(state, labelName))];
    }
    case 'image':
      return [renderImage(link, embed.label, content)];
    case 'audio':
      return [renderRow(link, 'play', content.name, content.detail)];
    case 'file':
      return [renderRow(link, 'paperclip', content.name, content.detail)];
    case 'note': {
      const key = `${content.path}#${link.subpath}`;
      if (embedKeys.includes(key) || embedKeys.length >= MAX_EMBED_DEPTH) {
        return [renderRow(link, 'file-text', content.title, link.subpath.replaceAll('#', ' › '))];
      }
      const noteContext = { state, sourcePath: content.path, embedKeys: [...embedKeys, key] };
      return [
        renderRow(link, 'file-text', content.title, ''),
        createElement('div', { class: 'embed-body' }, renderNote(noteContext, content.text)),
      ];
    }
  }
}

export function renderEmbed(context: RenderContext, embed: Embed, renderNote: RenderNote) {
  const link = getEmbedLink(context, embed);
  const kind = findContent(context, link)?.kind ?? 'loading';
  const attributes = { class: `embed embed-${kind}`, 'data-embed': serializeLink(link) };
  return createElement('span', attributes, renderContent(context, embed, renderNote));
}

export function createEmbedWidget(
  context: RenderContext,
  embed: Embed,
  renderNote: RenderNote,
): WidgetType {
  const { state } = context;
  const link = getEmbedLink(context, embed);
  const content = findContent(context, link);
  // An embedded note has links and embeds of its own.
  const resources = content?.kind === 'note' ? state.field(resourceField) : content;
  const dependencies = [
    serializeLink(link),
    embed.label,
    resources,
    getLabel(state, 'embedLoading'),
  ];
  return new MemoizedWidget(dependencies, () => renderEmbed(context, embed, renderNote));
}
