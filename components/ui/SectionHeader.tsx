import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';

import type { Action } from './action';
import { Text } from './Text';
import { TextButton } from './TextButton';

export function SectionHeader({ title, action }: { title: string; action?: Action }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <TextButton label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
