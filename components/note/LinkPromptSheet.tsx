import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { Text } from '@/components/ui/Text';
import type { LinkPrompt } from '@/hooks/note/useLinkActions';
import { useDeferredCall } from '@/hooks/useDeferredCall';
import { getNoteTitle } from '@/services/files/paths';
import { truncateEnd } from '@/services/markdown/plainText';

const MAX_SHOWN_URL_LENGTH = 500;

interface LinkPromptSheetProps {
  prompt: LinkPrompt | null;
  /** Runs after the sheet has been dismissed, so that a new note can take the keyboard. */
  onConfirm(prompt: LinkPrompt): void;
  onClose(): void;
}

export function LinkPromptSheet({ prompt, onConfirm, onClose }: LinkPromptSheetProps) {
  const { t } = useTranslation();
  const { deferCall, runDeferredCall } = useDeferredCall(onConfirm);
  const { title, message, confirmLabel } =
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

  function handleConfirm(): void {
    if (prompt) deferCall(prompt);
    onClose();
  }

  return (
    <Sheet
      isVisible={prompt !== null}
      title={title}
      footer={
        <SheetButtons confirmLabel={confirmLabel} onConfirm={handleConfirm} onCancel={onClose} />
      }
      onClose={onClose}
      onDismissed={runDeferredCall}
    >
      <Text variant="bodySmall" color="textSecondary">
        {message}
      </Text>
    </Sheet>
  );
}
