import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/ui/BackButton';
import { HeaderFade } from '@/components/ui/HeaderFade';
import { layout, spacing } from '@/constants/spacing';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

import { Breadcrumbs } from './Breadcrumbs';

/** The header below the root of the Files tab, where each of `segments` is one pushed screen. */
export function BreadcrumbHeader({ segments }: { segments: readonly string[] }) {
  const navigation = useAppNavigation();
  return (
    <>
      <View style={styles.header}>
        <BackButton />
        <Breadcrumbs
          segments={segments}
          onSelectAncestor={(depth) => navigation.pop(segments.length - depth)}
        />
      </View>
      <HeaderFade />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: layout.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.screenMargin,
  },
});
