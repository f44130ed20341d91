import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/spacing';

/** A heading over rows, of which the first and the last draw the card's corners. */
export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      <Text role="heading" variant="rowTitle" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: spacing.xl },
  title: { marginBottom: spacing.sm, marginHorizontal: spacing.xs },
});
