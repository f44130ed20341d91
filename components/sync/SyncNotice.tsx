import GitCompare from 'lucide-react-native/icons/git-compare';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/spacing';
import { useConflictList } from '@/hooks/sync/useConflictList';
import { useSyncProblem } from '@/hooks/sync/useSyncProblem';
import { useSyncValue } from '@/hooks/sync/useSyncStatus';
import { useVault } from '@/hooks/vaults/useVault';
import { isSyncRunning } from '@/services/sync/syncStatus';

import { CONDITION_STYLES } from './conditionStyles';
import { SyncStatusSheet } from './SyncStatusSheet';

/** Keeps a problem on screen during a retry. Otherwise the list below would jump on each attempt. */
function useRetainedProblem(showDetails: () => void) {
  const vault = useVault();
  const problem = useSyncProblem(showDetails);
  const isRunning = useSyncValue(vault, isSyncRunning);
  const hasProgress = useSyncValue(vault, ({ progress }) => Boolean(progress?.completedCount));
  const [lastProblem, setLastProblem] = useState(problem);

  const isUnresolved =
    lastProblem?.condition === 'failed' || (lastProblem?.condition === 'offline' && !hasProgress);
  if (isRunning && isUnresolved) return lastProblem;
  if (lastProblem?.message !== problem?.message) setLastProblem(problem);
  return problem;
}

/** The most urgent sync problem or conflict, with its own bottom margin. Usually nothing. */
export function SyncNotice() {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const showSheet = () => setIsSheetVisible(true);
  const problem = useRetainedProblem(showSheet);
  const conflictCount = useConflictList().length;

  return (
    <>
      {problem && (
        <Notice
          {...CONDITION_STYLES[problem.condition]}
          message={problem.message}
          action={problem.action}
          style={styles.notice}
        />
      )}
      {!problem && conflictCount > 0 && (
        <Notice
          tone="warning"
          icon={GitCompare}
          message={t('sync.notice.conflicts', { count: conflictCount })}
          action={{ label: t('sync.notice.review'), onPress: showSheet }}
          style={styles.notice}
        />
      )}
      <SyncStatusSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.cardGap } });
