import { StyleSheet, View, type ViewProps } from 'react-native';

import { layout, spacing } from '@/constants/spacing';

/** Aligns native content with the text column of the editor page. */
export function NoteColumn({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.column, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: layout.columnMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
});
