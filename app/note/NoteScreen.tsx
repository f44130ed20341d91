import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

import { NoteView } from '@/components/note/NoteView';
import { BackButton } from '@/components/ui/BackButton';
import type { RootScreenProps } from '@/hooks/navigation/useAppNavigation';
import { createThemedStyles } from '@/hooks/useTheme';

export function NoteScreen({ route, navigation }: RootScreenProps<'Note'>) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <View style={styles.page}>
      <NoteView
        target={route.params}
        leading={<BackButton />}
        isActive={isFocused}
        onClose={navigation.goBack}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
