import { StyleSheet } from 'react-native';

import { KeyCommandView } from '@/modules/galpi-system';

import type { KeyCommandHostProps } from '../keyCommands';

export function KeyCommandHost({ children, onCommand }: KeyCommandHostProps) {
  return (
    <KeyCommandView style={styles.host} onCommand={(event) => onCommand(event.nativeEvent.key)}>
      {children}
    </KeyCommandView>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
