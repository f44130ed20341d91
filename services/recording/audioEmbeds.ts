import type { Text } from '@codemirror/state';

import { isAudioPath } from '@/services/attachments/attachmentTypes';
import type { VaultEntry } from '@/services/files/fileStore';
import { getBaseName, getPathKey } from '@/services/files/paths';
import type { Links } from '@/services/links/links';
import { findLinksAndTags } from '@/services/markdown/linksAndTags';
import type { TextRange } from '@/services/markdown/textRange';
import type { NoteSession } from '@/services/notes/noteSession';

interface AudioEmbed extends TextRange {
  linkPath: string;
}

export function listAudioEmbeds(document: Text): AudioEmbed[] {
  const embeds: AudioEmbed[] = [];
  let lineStart = 0;
  for (const lineText of document.iterLines()) {
    const links = lineText.includes('![') ? findLinksAndTags(lineText).links : [];
    for (const { isEmbed, path, from, to } of links) {
      if (isEmbed && isAudioPath(path)) {
        embeds.push({ linkPath: path, from: lineStart + from, to: lineStart + to });
      }
    }
    lineStart += lineText.length + 1;
  }
  return embeds;
}

function findEmbeds(document: Text, audio: VaultEntry): AudioEmbed[] {
  const nameKey = getPathKey(getBaseName(audio.path));
  return listAudioEmbeds(document).filter(
    ({ linkPath }) => getPathKey(getBaseName(linkPath)) === nameKey,
  );
}

/** The line breaks that `document` lacks at its end for a new paragraph to start there. */
function getParagraphBreak(document: Text): string {
  const ending = document.sliceString(Math.max(0, document.length - 2));
  if (ending === '' || ending === '\n\n') return '';
  return ending.endsWith('\n') ? '\n' : '\n\n';
}

/** Appends a paragraph that embeds `audio`, unless the note already embeds it. */
export async function addAudioEmbed(
  links: Pick<Links, 'formatLink'>,
  session: NoteSession,
  audio: VaultEntry,
): Promise<void> {
  const sourcePath = session.getState().entry.path;
  const embed = await links.formatLink({ sourcePath, targetPath: audio.path, isEmbed: true });
  const { document } = session;
  if (findEmbeds(document, audio).length === 0) {
    session.applyEdit({
      from: document.length,
      insert: `${getParagraphBreak(document)}${embed}\n`,
    });
  }
  await session.flush();
}

export async function removeAudioEmbeds(session: NoteSession, audio: VaultEntry): Promise<void> {
  const { document } = session;
  const deletions = findEmbeds(document, audio).map(({ from, to }) => {
    const line = document.lineAt(from);
    const isWholeLine = line.from === from && line.to === to;
    return { from, to: isWholeLine ? Math.min(document.length, to + 1) : to };
  });
  session.applyEdit(deletions);
  await session.flush();
}
