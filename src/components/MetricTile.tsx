// One figure and its label on an inset tile. Tiles in a MetricRow share its width.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';

interface MetricTileProps {
  value: string;
  label: string;
}

export function MetricTile({ value, label }: MetricTileProps) {
  const { palette } = useAppearance();
  return (
    <View accessible style={[styles.tile, { backgroundColor: palette.surfaceSecondary }]}>
      <AppText variant="metric">{value}</AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

export function MetricRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
  },
});
