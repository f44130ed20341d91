import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { EditorLink } from '@/editor/messages';
import { useSyncValue } from '@/hooks/sync/useSyncStatus';
import { useVault } from '@/hooks/vaults/useVault';
import type { EditorConnection } from '@/services/notes/editorConnection';
import type { Recording } from '@/services/recording/recording';
import type { OpenVault } from '@/services/vaults/openVault';

import { useLoadEmbed } from './useLoadEmbed';
import { usePageMessage } from './usePageMessage';

export const LINK_EVENT_NAMES = ['entriesChanged', 'indexChanged'] as const;

/** A first sync reports changes many times a second. */
const REFRESH_DELAY_MS = 300;

interface LinkedContentOptions {
  isActive: boolean;
  recordings: readonly Recording[];
}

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

function useLinkRefresh(
  editor: EditorConnection,
  { isActive, recordings }: LinkedContentOptions,
): void {
  const vault = useVault();
  const { events } = vault;
  const isOffline = useSyncValue(vault, ({ state }) => state === 'offline');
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
    for (const name of LINK_EVENT_NAMES) events.on(name, scheduleRefresh);
    return () => {
      for (const name of LINK_EVENT_NAMES) events.off(name, scheduleRefresh);
      clearTimeout(timer);
    };
  }, [editor, events, isActive, isOffline, recordings]);
}

/** Tells the page which links resolve, and supplies its images and embeds. */
export function useLinkedContent(editor: EditorConnection, options: LinkedContentOptions): void {
  const vault = useVault();
  const notePath = useStore(editor.session.store, ({ entry }) => entry.path);
  const loadEmbed = useLoadEmbed(notePath, options.recordings);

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
  useLinkRefresh(editor, options);
}
