import Bookmark from 'lucide-react-native/icons/bookmark';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';

export function AppMark({ size }: { size: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon icon={Bookmark} size={size * 0.55} color="onAccent" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentFill },
}));
