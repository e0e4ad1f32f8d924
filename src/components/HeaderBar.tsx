// The row at the top of a screen. 112 takes the trailing slot wherever it appears.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';

interface HeaderBarProps {
  leading?: ReactNode;
  children?: ReactNode;
  trailing?: ReactNode;
}

export function HeaderBar({ leading, children, trailing }: HeaderBarProps) {
  return (
    <View style={styles.bar}>
      {leading}
      <View style={styles.center}>{children}</View>
      {trailing ?? <View style={styles.spacer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    pointerEvents: 'box-none',
  },
  center: { flex: 1, pointerEvents: 'box-none' },
  spacer: { width: MIN_TOUCH_SIZE },
});
