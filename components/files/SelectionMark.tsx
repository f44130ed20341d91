import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { iconSizes, radii } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

export function SelectionMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checkedCircle]}>
      {isChecked && <Icon icon={Check} size={iconSizes.sm} color="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.controlOutline,
  },
  checkedCircle: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
