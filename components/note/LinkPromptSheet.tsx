import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { LinkPrompt } from '@/hooks/note/useLinkActions';
import { getNoteTitle } from '@/services/files/paths';
import { truncateEnd } from '@/services/markdown/plainText';

const MAX_SHOWN_URL_LENGTH = 500;

interface LinkPromptSheetProps {
  prompt: LinkPrompt | null;
  onConfirm(): Promise<void>;
  onClose(): void;
}

export function LinkPromptSheet({ prompt, ...handlers }: LinkPromptSheetProps) {
  const { t } = useTranslation();
  const texts =
    prompt?.kind === 'createNote'
      ? {
          title: t('note.links.createTitle', { name: getNoteTitle(prompt.linkPath) }),
          message: t('note.links.createMessage'),
          confirmLabel: t('note.links.create'),
        }
      : {
          title: t('note.links.externalTitle'),
          message: truncateEnd(prompt?.url ?? '', MAX_SHOWN_URL_LENGTH),
          confirmLabel: t('note.links.open'),
        };
  return <ConfirmSheet isVisible={prompt !== null} {...texts} {...handlers} />;
}
