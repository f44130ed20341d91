import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useRestoreVersion } from '@/hooks/note/useRestoreVersion';
import { useVersionPreview } from '@/hooks/note/useVersionPreview';
import type { VaultEntry } from '@/services/files/fileStore';
import type { NoteVersion } from '@/services/history/versionHistory';

import { TextPreview } from './TextPreview';

function VersionPreview({ version }: { version: NoteVersion }) {
  const { t } = useTranslation();
  const { query, versionText, blocks } = useVersionPreview(version);
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (query.isPending) return <LoadingState />;
  if (versionText === null) {
    return <Notice tone="warning" message={t('note.preview.notUtf8')} />;
  }

  const isIdentical = blocks?.every((block) => block.type === 'common');
  const sideLabels = { mine: t('note.history.thisVersion'), theirs: t('note.history.currentNote') };
  return (
    <>
      {isIdentical && <Notice message={t('note.history.identical')} />}
      <TextPreview
        comparison={blocks && !isIdentical ? { blocks, sideLabels } : null}
        text={versionText}
        notePath={version.path}
        textLabel={t('note.history.fullText')}
      />
    </>
  );
}

interface VersionSheetProps {
  /** The sheet is visible while this is set. */
  version: NoteVersion | null;
  title: string;
  subtitle: string;
  restoreLabel: string;
  onRestored(entry: VaultEntry): void;
  onClose(): void;
}

export function VersionSheet({
  version,
  restoreLabel,
  onRestored,
  ...sheetProps
}: VersionSheetProps) {
  const { t } = useTranslation();
  const restoration = useRestoreVersion(sheetProps.onClose);

  // Leaving the screen while its sheet is still presented would cut the animation short.
  function reportRestoration(): void {
    if (restoration.data) onRestored(restoration.data);
    restoration.reset();
  }

  return (
    <Sheet
      {...sheetProps}
      isFullHeight
      isScrollable={false}
      isVisible={version !== null}
      onDismissed={reportRestoration}
      headerAction={
        <IconButton
          variant="muted"
          icon={X}
          label={t('common.close')}
          onPress={sheetProps.onClose}
        />
      }
      footer={
        version && (
          <Button
            icon={RotateCcw}
            label={restoreLabel}
            isBusy={restoration.isPending}
            onPress={() => restoration.mutate(version.id)}
          />
        )
      }
    >
      {version && <VersionPreview version={version} />}
    </Sheet>
  );
}
