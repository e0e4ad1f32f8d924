// Lays buttons side by side, and wraps them when their text does not fit.
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';

interface ButtonRowProps {
  children: ReactNode;
}

export function ButtonRow({ children }: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
});
