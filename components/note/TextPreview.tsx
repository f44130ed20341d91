import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { VirtualList } from '@/components/ui/VirtualList';
import { spacing } from '@/constants/spacing';
import { type DiffSide, listDiffRows } from '@/services/conflicts/diffRows';
import type { DiffBlock } from '@/services/conflicts/lineDiff';

import { DiffRowView } from './DiffRowView';
import { MarkdownPreview } from './MarkdownPreview';

type PreviewMode = 'comparison' | 'text';

interface Comparison {
  blocks: readonly DiffBlock[];
  sideLabels: Record<DiffSide, string>;
}

function DiffList({ blocks, sideLabels }: Comparison) {
  const [expandedIndexes, setExpandedIndexes] = useState<number[]>([]);
  const rows = useMemo(() => listDiffRows(blocks, expandedIndexes), [blocks, expandedIndexes]);
  return (
    <VirtualList
      data={rows}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.rows}
      renderItem={({ item }) => (
        <DiffRowView
          row={item}
          sideLabels={sideLabels}
          onExpand={(blockIndex) => setExpandedIndexes((indexes) => [...indexes, blockIndex])}
        />
      )}
    />
  );
}

interface TextPreviewProps {
  comparison: Comparison | null;
  text: string | null;
  textLabel: string;
  /** Embeds in `text` resolve from this path. */
  notePath: string;
}

/** Shows a comparison or a whole text, and a switch between them when it has both. */
export function TextPreview({ comparison, text, textLabel, notePath }: TextPreviewProps) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<PreviewMode>('comparison');
  const showsText = text !== null && (mode === 'text' || !comparison);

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
        {showsText && <MarkdownPreview fileText={text} notePath={notePath} />}
        {!showsText && comparison && <DiffList {...comparison} />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  rows: { paddingVertical: spacing.sm },
});
