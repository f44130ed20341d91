import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardRow, type RowPosition } from '@/components/ui/CardRow';
import { ListRowContent } from '@/components/ui/ListRowContent';
import { spacing } from '@/constants/spacing';

interface ControlRowProps extends RowPosition {
  icon: LucideIcon;
  title: string;
  detail?: string;
  children: ReactNode;
}

/** A setting whose control takes the full width below its title. */
export function ControlRow({ icon, title, detail, children, ...position }: ControlRowProps) {
  return (
    <CardRow {...position}>
      <View style={styles.row}>
        <View>
          <ListRowContent icon={icon} iconTone="accent" title={title} detail={detail} />
        </View>
        {children}
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
});
