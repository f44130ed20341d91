import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadFailureState } from '@/components/note/ReadFailureState';
import { ZoomableImage } from '@/components/note/ZoomableImage';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import type { RootScreenProps } from '@/hooks/navigation/useAppNavigation';
import { useImageFile } from '@/hooks/note/useImageFile';
import { useVaultEntry } from '@/hooks/note/useVaultEntry';
import { useFormatters } from '@/hooks/useFormatters';
import { getBaseName } from '@/services/files/paths';
import { getReadFailure } from '@/services/notes/readFailure';

export function ImageViewerScreen({ route }: RootScreenProps<'ImageViewer'>) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const entry = useVaultEntry(route.params.entryId);
  const { uriQuery, shareImage } = useImageFile(route.params.entryId);
  const [hasDecodeError, setHasDecodeError] = useState(false);
  const name = getBaseName(entry?.path ?? '');

  function retryLoad(): void {
    setHasDecodeError(false);
    void uriQuery.refetch();
  }

  function renderContent() {
    if (uriQuery.isFetching) return <LoadingState />;
    if (uriQuery.data && !hasDecodeError) {
      return (
        <ZoomableImage uri={uriQuery.data} label={name} onError={() => setHasDecodeError(true)} />
      );
    }
    const action = { label: t('common.retry'), onPress: retryLoad };
    return <ReadFailureState failure={getReadFailure(uriQuery.error)} action={action} />;
  }

  return (
    <Screen isFullWidth>
      <PushedHeader
        title={name}
        subtitle={entry ? formatBytes(entry.sizeBytes) : undefined}
        actions={
          <IconButton
            icon={Share}
            label={t('note.menu.share')}
            isDisabled={!uriQuery.data}
            onPress={shareImage}
          />
        }
      />
      {renderContent()}
    </Screen>
  );
}
