import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

interface CardProps extends ViewProps {
  /** False for a card whose children are full-width rows. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
}));
