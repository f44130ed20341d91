import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

import type { Action } from './action';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({ icon, title, message, action, style }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.circle}>
        <Icon icon={icon} size={34} color="accent" />
      </View>
      <Text role="heading" variant="section" style={styles.text}>
        {title}
      </Text>
      <Text variant="bodySmall" color="textSecondary" style={styles.text}>
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          icon={action.icon}
          onPress={action.onPress}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl, borderRadius: radii.panel },
  circle: {
    width: 76,
    height: 76,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  text: { textAlign: 'center' },
  button: { width: '100%', maxWidth: 360, marginTop: spacing.lg },
}));
