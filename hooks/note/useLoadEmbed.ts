import type { EditorLink, EmbedContent } from '@/editor/messages';
import { useFormatters } from '@/hooks/useFormatters';
import { useVault } from '@/hooks/vaults/useVault';
import { getBaseName } from '@/services/files/paths';

/** Answers a page that shows the note at `notePath` and asks for an embed. */
export function useLoadEmbed(notePath: string): (link: EditorLink) => Promise<EmbedContent> {
  const { attachments } = useVault();
  const { formatBytes } = useFormatters();

  return async (link) => {
    const embed = await attachments.loadEmbed(link.sourcePath ?? notePath, link);
    if (!('entry' in embed)) return embed;
    const { path, sizeBytes } = embed.entry;
    return { kind: embed.kind, name: getBaseName(path), detail: formatBytes(sizeBytes) };
  };
}
