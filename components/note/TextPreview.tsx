import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/spacing';
import type { DiffBlock } from '@/services/conflicts/lineDiff';
import { type DiffSide, listDiffRows, listTextRows } from '@/services/notes/diffRows';

import { DiffRowView } from './DiffRowView';

type PreviewMode = 'comparison' | 'text';

interface TextPreviewProps {
  comparison: { blocks: readonly DiffBlock[]; sideLabels: Record<DiffSide, string> } | null;
  text: string | null;
  textLabel: string;
}

/** Shows a comparison or a whole text, and a switch between them when it has both. */
export function TextPreview({ comparison, text, textLabel }: TextPreviewProps) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<PreviewMode>('comparison');
  const [expandedBlockIndexes, setExpandedBlockIndexes] = useState<number[]>([]);
  const shownComparison = mode === 'text' && text !== null ? null : comparison;
  const blocks = shownComparison?.blocks;
  const rows = useMemo(
    () => (blocks ? listDiffRows(blocks, expandedBlockIndexes) : listTextRows(text ?? '')),
    [blocks, expandedBlockIndexes, text],
  );

  return (
    <>
      {comparison && text !== null && (
        <SegmentedControl<PreviewMode>
          label={t('note.preview.label')}
          options={[
            { value: 'comparison', label: t('note.preview.differences') },
            { value: 'text', label: textLabel },
          ]}
          value={mode}
          onChange={setMode}
        />
      )}
      <Card isPadded={false} style={styles.card}>
        <FlashList
          key={blocks ? 'comparison' : 'text'}
          data={rows}
          getItemType={(row) => row.type}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          renderItem={({ item }) => (
            <DiffRowView
              row={item}
              sideLabels={shownComparison?.sideLabels}
              onExpand={(blockIndex) =>
                setExpandedBlockIndexes((indexes) => [...indexes, blockIndex])
              }
            />
          )}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  content: { paddingVertical: spacing.sm },
});
