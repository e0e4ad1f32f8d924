// An icon on a tinted square or circle.
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { RADIUS } from '../theme/metrics';
import { TONES, type Tone } from '../theme/tones';
import { AppIcon } from './AppIcon';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconBadge({ icon, tone = 'accent', size = 44, isRound }: IconBadgeProps) {
  const { palette } = useAppearance();
  const { text, background } = TONES[tone];
  const borderRadius = isRound ? RADIUS.pill : RADIUS.field;
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius, backgroundColor: palette[background] },
      ]}
    >
      <AppIcon icon={icon} color={text} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
