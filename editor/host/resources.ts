/** Asks the host about the links and embeds that are in the DOM, and keeps its answers. */
import { StateEffect, StateField } from '@codemirror/state';
import { ViewPlugin, type EditorView } from '@codemirror/view';

import type { EditorLink, EmbedContent } from '@/editor/messages';

import { postToHost } from './bridge';

/** Beyond this many characters of image data, images that are not in the DOM are dropped. */
const MAX_IMAGE_CACHE_LENGTH = 48_000_000;

export interface LoadedImage {
  kind: 'image';
  dataUri: string;
  width: number;
  height: number;
}

export type LoadedEmbed = LoadedImage | Exclude<EmbedContent, { kind: 'image' }>;

/** Keyed by `serializeLink`. */
interface Resources {
  unresolvedLinks: ReadonlySet<string>;
  embeds: ReadonlyMap<string, LoadedEmbed>;
}

export function serializeLink({ path, subpath, sourcePath }: EditorLink): string {
  return JSON.stringify({ path, subpath, sourcePath });
}

function deserializeLink(key: string): EditorLink {
  return JSON.parse(key) as EditorLink;
}

const updateResources = StateEffect.define<Partial<Resources>>();

export const resourceField = StateField.define<Resources>({
  create: () => ({ unresolvedLinks: new Set(), embeds: new Map() }),
  update(resources, transaction) {
    const effect = transaction.effects.find((candidate) => candidate.is(updateResources));
    return effect ? { ...resources, ...effect.value } : resources;
  },
});

/** With its size known, an image takes its final height as soon as it is in the DOM. */
function measureImage(dataUri: string): Promise<LoadedEmbed> {
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = () =>
      resolve({ kind: 'image', dataUri, width: image.naturalWidth, height: image.naturalHeight });
    image.onerror = () => resolve({ kind: 'unavailable', reason: 'failed' });
    image.src = dataUri;
  });
}

// Shared by all loaded notes, so that a late answer cannot match a request of the next note.
let lastRequestId = 0;

class ResourceLoader {
  private readonly requestedLinks = new Set<string>();
  private readonly linkKeysByRequest = new Map<number, string[]>();
  private readonly requestIdByEmbedKey = new Map<string, number>();

  constructor(private readonly view: EditorView) {
    this.docViewUpdate();
  }

  /** CodeMirror calls this after it has changed the DOM. */
  docViewUpdate(): void {
    this.view.requestMeasure({ key: this, read: () => this.requestMissingResources() });
  }

  /** Asks again for everything except images, which are large and rarely change. */
  refreshAll(): void {
    this.requestedLinks.clear();
    for (const [key, embed] of this.view.state.field(resourceField).embeds) {
      if (embed.kind !== 'image') this.requestIdByEmbedKey.delete(key);
    }
    this.requestMissingResources();
  }

  receiveLinks(requestId: number, isResolved: boolean[]): void {
    const keys = this.linkKeysByRequest.get(requestId) ?? [];
    this.linkKeysByRequest.delete(requestId);
    const unresolvedLinks = new Set(this.view.state.field(resourceField).unresolvedLinks);
    if (keys.every((key, index) => unresolvedLinks.has(key) !== isResolved[index])) return;
    for (const [index, key] of keys.entries()) {
      if (isResolved[index]) unresolvedLinks.delete(key);
      else unresolvedLinks.add(key);
    }
    this.view.dispatch({ effects: updateResources.of({ unresolvedLinks }) });
  }

  async receiveEmbed(requestId: number, content: EmbedContent): Promise<void> {
    const embed = content.kind === 'image' ? await measureImage(content.dataUri) : content;
    const [key] = [...this.requestIdByEmbedKey].find(([, id]) => id === requestId) ?? [];
    if (key === undefined) return;
    const embeds = new Map(this.view.state.field(resourceField).embeds);
    if (embeds.has(key) && JSON.stringify(embeds.get(key)) === JSON.stringify(embed)) return;
    this.evictImages(embeds.set(key, embed));
    this.view.dispatch({ effects: updateResources.of({ embeds }) });
  }

  destroy(): void {
    this.requestIdByEmbedKey.clear();
  }

  private listRenderedKeys(attribute: 'data-link' | 'data-embed'): string[] {
    const elements = [...this.view.contentDOM.querySelectorAll(`[${attribute}]`)];
    return [...new Set(elements.flatMap((element) => element.getAttribute(attribute) ?? []))];
  }

  private requestMissingResources(): void {
    for (const key of this.listRenderedKeys('data-embed')) {
      if (this.requestIdByEmbedKey.has(key)) continue;
      this.requestIdByEmbedKey.set(key, ++lastRequestId);
      postToHost({ type: 'loadEmbed', requestId: lastRequestId, link: deserializeLink(key) });
    }
    const keys = this.listRenderedKeys('data-link').filter((key) => !this.requestedLinks.has(key));
    if (keys.length === 0) return;
    for (const key of keys) this.requestedLinks.add(key);
    this.linkKeysByRequest.set(++lastRequestId, keys);
    postToHost({
      type: 'resolveLinks',
      requestId: lastRequestId,
      links: keys.map(deserializeLink),
    });
  }

  private evictImages(embeds: Map<string, LoadedEmbed>): void {
    const renderedKeys = this.listRenderedKeys('data-embed');
    let totalLength = 0;
    for (const [key, embed] of [...embeds].reverse()) {
      if (embed.kind !== 'image') continue;
      totalLength += embed.dataUri.length;
      if (totalLength <= MAX_IMAGE_CACHE_LENGTH || renderedKeys.includes(key)) continue;
      embeds.delete(key);
      this.requestIdByEmbedKey.delete(key);
    }
  }
}

export const resourceLoader = ViewPlugin.fromClass(ResourceLoader);
