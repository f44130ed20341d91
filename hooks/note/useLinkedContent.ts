import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { EditorLink } from '@/editor/messages';
import { useVault } from '@/hooks/vaults/useVault';
import type { EditorConnection } from '@/services/notes/editorConnection';
import type { OpenVault } from '@/services/vaults/openVault';

import { useLoadEmbed } from './useLoadEmbed';
import { usePageMessage } from './usePageMessage';

/** A first sync reports changes many times a second. */
const REFRESH_DELAY_MS = 300;

async function checkLinks(vault: OpenVault, notePath: string, links: readonly EditorLink[]) {
  const resolvedLinks = new Set<EditorLink>();
  for (const sourcePath of new Set(links.map((link) => link.sourcePath))) {
    const group = links.filter((link) => link.sourcePath === sourcePath);
    const linkPaths = group.map((link) => link.path);
    const targets = await vault.links.resolveLinks(sourcePath ?? notePath, linkPaths);
    for (const link of group) if (targets.has(link.path)) resolvedLinks.add(link);
  }
  return links.map((link) => resolvedLinks.has(link));
}

function useLinkRefresh(editor: EditorConnection, isActive: boolean): void {
  const { events } = useVault();
  useEffect(() => {
    if (!isActive) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refreshLinks() {
      timer = undefined;
      editor.postMessage({ type: 'refreshLinks' });
    }
    function scheduleRefresh() {
      timer ??= setTimeout(refreshLinks, REFRESH_DELAY_MS);
    }

    refreshLinks();
    events.on('*', scheduleRefresh);
    return () => {
      events.off('*', scheduleRefresh);
      clearTimeout(timer);
    };
  }, [editor, events, isActive]);
}

/** Tells the page which links resolve, and supplies its images and embeds. */
export function useLinkedContent(editor: EditorConnection, isActive: boolean): void {
  const vault = useVault();
  const notePath = useStore(editor.session.store, ({ entry }) => entry.path);
  const loadEmbed = useLoadEmbed(notePath);

  usePageMessage(editor, 'resolveLinks', async ({ requestId, links }) => {
    // A failed lookup must not present existing notes as missing.
    const isResolved = await checkLinks(vault, notePath, links).catch(() => links.map(() => true));
    editor.postMessage({ type: 'linksResolved', requestId, isResolved });
  });
  usePageMessage(editor, 'loadEmbed', async ({ requestId, link }) => {
    const { pageKey } = editor.store.getState();
    const content = await loadEmbed(link);
    // A restarted page counts its requests from the beginning again.
    if (editor.store.getState().pageKey !== pageKey) return;
    editor.postMessage({ type: 'embedLoaded', requestId, content });
  });
  useLinkRefresh(editor, isActive);
}
