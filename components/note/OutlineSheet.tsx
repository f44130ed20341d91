import Heading from 'lucide-react-native/icons/heading';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { RowPressable } from '@/components/ui/RowPressable';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { layout, radii, spacing } from '@/constants/spacing';
import { listHeadings } from '@/services/markdown/sections';
import type { EditorConnection } from '@/services/notes/editorConnection';

interface OutlineProps {
  editor: EditorConnection;
  onClose(): void;
}

function HeadingList({ editor, onClose }: OutlineProps) {
  const { t } = useTranslation();
  const { document } = editor.session;
  const headings = useMemo(() => listHeadings(document.toString()), [document]);
  const topLevel = headings.reduce((level, heading) => Math.min(level, heading.level), Infinity);

  function revealHeading(position: number): void {
    editor.postMessage({ type: 'reveal', range: { from: position, to: position } });
    onClose();
  }

  if (headings.length === 0) {
    return (
      <EmptyState
        icon={Heading}
        title={t('note.outline.emptyTitle')}
        message={t('note.outline.emptyMessage')}
      />
    );
  }
  return (
    <FlatList
      data={headings}
      keyExtractor={({ from }) => String(from)}
      initialNumToRender={24}
      alwaysBounceVertical={false}
      style={styles.list}
      renderItem={({ item: { from, level, text } }) => (
        <RowPressable
          accessibilityHint={t('note.outline.levelHint', { level })}
          onPress={() => revealHeading(from)}
          style={[styles.row, { paddingLeft: spacing.md + (level - topLevel) * spacing.lg }]}
        >
          <Text aria-hidden variant="badge" color={level === topLevel ? 'accent' : 'textTertiary'}>
            H{level}
          </Text>
          <Text
            variant={level === topLevel ? 'button' : 'menuItem'}
            numberOfLines={2}
            style={styles.title}
          >
            {text || t('note.outline.untitled')}
          </Text>
        </RowPressable>
      )}
    />
  );
}

export function OutlineSheet({ editor, ...sheetProps }: OutlineProps & SheetControlProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} isScrollable={false} title={t('note.outline.title')}>
      <HeadingList editor={editor} onClose={sheetProps.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.md },
  row: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.control,
  },
  title: { flex: 1 },
});
