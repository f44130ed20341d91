import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditorLink } from '@/editor/messages';
import { useCreateNote } from '@/hooks/files/useCreateNote';
import { useOpenAttachment } from '@/hooks/files/useOpenAttachment';
import { useOpenNote } from '@/hooks/navigation/useOpenNote';
import { useOpenSearch } from '@/hooks/navigation/useOpenSearch';
import { showFailureToast, showToast } from '@/hooks/toast';
import { useAppServices } from '@/hooks/useAppServices';
import { useVault } from '@/hooks/vaults/useVault';
import { hasAttachmentExtension, isAudioPath } from '@/services/attachments/attachmentTypes';
import type { VaultEntry } from '@/services/files/fileStore';
import { getParentPath } from '@/services/files/paths';
import type { EditorConnection } from '@/services/notes/editorConnection';
import { formatTagQuery } from '@/services/search/searchQuery';

import { revealSubpath } from './revealSubpath';
import { usePageMessage } from './usePageMessage';

/** Any other scheme can start an action in another app, so it needs a confirmation. */
const TRUSTED_URL_PATTERN = /^(?:https?|mailto):/i;

export type LinkPrompt =
  | { kind: 'createNote'; linkPath: string; directoryPath: string }
  | { kind: 'openUrl'; url: string };

/** Handles taps on links, embeds and tags. `prompt` is the question that a tap has raised. */
export function useLinkActions(editor: EditorConnection, playAudio: (entry: VaultEntry) => void) {
  const { t } = useTranslation();
  const { systemUi } = useAppServices().platform;
  const { attachments } = useVault();
  const openNote = useOpenNote();
  const openSearch = useOpenSearch();
  const openAttachment = useOpenAttachment();
  const { createNamedNote } = useCreateNote();
  const [prompt, setPrompt] = useState<LinkPrompt | null>(null);

  async function followLink({ path, subpath, ...link }: EditorLink): Promise<void> {
    const note = editor.session.getState().entry;
    const sourcePath = link.sourcePath ?? note.path;
    const entry = await attachments.findLinkedEntry(sourcePath, path);

    if (entry?.id === note.id) return revealSubpath(editor, subpath);
    editor.postMessage({ type: 'blur' });
    if (entry?.kind === 'note') openNote({ entryId: entry.id, subpath }, { isFromLink: true });
    else if (entry && isAudioPath(entry.path)) playAudio(entry);
    else if (entry) openAttachment(entry);
    else if (hasAttachmentExtension(path)) {
      showToast({ message: t('note.links.fileMissing', { name: path }), tone: 'warning' });
    } else {
      setPrompt({ kind: 'createNote', linkPath: path, directoryPath: getParentPath(sourcePath) });
    }
  }

  function openUrl(url: string): Promise<void> {
    return systemUi
      .openUrl(url)
      .catch(() => showToast({ message: t('note.links.openFailed'), tone: 'error' }));
  }

  function confirmPrompt(confirmed: LinkPrompt): void {
    if (confirmed.kind === 'openUrl') void openUrl(confirmed.url);
    else void createNamedNote(confirmed.linkPath, confirmed.directoryPath);
  }

  usePageMessage(editor, 'openLink', ({ link }) => followLink(link).catch(showFailureToast));
  usePageMessage(editor, 'openTag', ({ tag }) => openSearch(formatTagQuery(tag)));
  usePageMessage(editor, 'openUrl', ({ url }) =>
    TRUSTED_URL_PATTERN.test(url) ? openUrl(url) : setPrompt({ kind: 'openUrl', url }),
  );

  return { prompt, confirmPrompt, closePrompt: () => setPrompt(null) };
}
