import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConflictChoices } from '@/components/note/ConflictChoices';
import { TextPreview } from '@/components/note/TextPreview';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/spacing';
import type { RootScreenProps } from '@/hooks/navigation/useAppNavigation';
import { useResolveConflict } from '@/hooks/note/useResolveConflict';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import type { ConflictComparison, ConflictResolution } from '@/services/conflicts/conflicts';
import { getNoteTitle } from '@/services/files/paths';

interface ComparisonProps {
  comparison: ConflictComparison;
  isBusy: boolean;
  onChoose(resolution: ConflictResolution): void;
}

function Comparison({ comparison, ...choiceProps }: ComparisonProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { blocks, mergedText, isReadable } = comparison;
  const canMerge = mergedText !== null;
  const mergeMessage = t(canMerge ? 'note.conflict.mergeable' : 'note.conflict.overlapping');
  const explanation = isReadable ? mergeMessage : t('note.preview.notUtf8');
  const sideLabels = { mine: t('note.conflict.mine'), theirs: t('note.conflict.theirs') };

  return (
    <>
      {!isLargeText && <Notice tone={canMerge ? 'success' : 'warning'} message={explanation} />}
      <TextPreview
        comparison={{ blocks, sideLabels }}
        text={mergedText}
        notePath={comparison.original.path}
        textLabel={t('note.conflict.merged')}
      />
      <ConflictChoices canMerge={canMerge} explanation={explanation} {...choiceProps} />
    </>
  );
}

export function ConflictScreen({ route, navigation }: RootScreenProps<'Conflict'>) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { entryId } = route.params;
  const conflictResolution = useResolveConflict(navigation.goBack);
  const isBusy = conflictResolution.isPending || conflictResolution.isSuccess;
  // Disabled once resolved, so that the comparison stays on screen during the exit animation.
  const {
    data: comparison,
    isPending,
    isError,
    refetch,
  } = useVaultQuery(
    ['conflictComparison', entryId],
    ({ conflicts }) => conflicts.compareConflict(entryId),
    { enabled: !isBusy, gcTime: 0 },
  );

  return (
    <Screen>
      <PushedHeader
        title={t('note.conflict.title')}
        subtitle={getNoteTitle(comparison?.original.path ?? '')}
      />
      <View style={[styles.content, { paddingBottom: Math.max(bottom, spacing.lg) }]}>
        {isPending && <LoadingState />}
        {isError && comparison === undefined && <ErrorState onRetry={refetch} />}
        {comparison === null && (
          <EmptyState
            icon={CircleCheck}
            title={t('note.conflict.resolvedTitle')}
            message={t('note.conflict.resolvedMessage')}
            action={{ label: t('common.done'), onPress: navigation.goBack }}
          />
        )}
        {comparison && (
          <Comparison
            comparison={comparison}
            isBusy={isBusy}
            onChoose={(resolution) =>
              conflictResolution.mutate({ conflict: comparison, resolution })
            }
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screenMargin,
  },
});
