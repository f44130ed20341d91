import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { iconSizes, spacing } from '@/constants/spacing';

export function Footnote({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View style={styles.footnote}>
      <Icon icon={icon} size={iconSizes.sm} color="textTertiary" />
      <Text variant="caption" color="textTertiary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
  },
  text: { flexShrink: 1 },
});
