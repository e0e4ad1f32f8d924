// A short status, as an icon and a word on a tinted pill.
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { RADIUS, SPACING } from '../theme/metrics';
import { TONES, type Tone } from '../theme/tones';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface StatusChipProps {
  icon: LucideIcon;
  label: string;
  tone: Tone;
}

export function StatusChip({ icon, label, tone }: StatusChipProps) {
  const { palette } = useAppearance();
  const { text, background } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: palette[background] }]}>
      <AppIcon icon={icon} color={text} size={16} />
      <AppText variant="label" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
