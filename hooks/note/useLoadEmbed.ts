import type { EditorLink, EmbedContent } from '@/editor/messages';
import { useFormatters } from '@/hooks/useFormatters';
import { useVault } from '@/hooks/vaults/useVault';
import { getBaseName } from '@/services/files/paths';
import type { Recording } from '@/services/recording/recording';

/** Answers a page that shows the note at `notePath` and asks for an embed. */
export function useLoadEmbed(
  notePath: string,
  recordings: readonly Recording[] = [],
): (link: EditorLink) => Promise<EmbedContent> {
  const { attachments } = useVault();
  const { formatBytes, formatDateTime } = useFormatters();

  return async (link) => {
    const embed = await attachments.loadEmbed(link.sourcePath ?? notePath, link);
    if (!('entry' in embed)) return embed;
    const { id, path, sizeBytes } = embed.entry;
    const recording = recordings.find(({ audio }) => audio.id === id);
    const name = recording?.sidecar ? formatDateTime(recording.startedAt) : getBaseName(path);
    return { kind: embed.kind, name, detail: formatBytes(sizeBytes) };
  };
}
