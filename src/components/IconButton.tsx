// A round button with an icon and a spoken label.
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import { AppIcon } from './AppIcon';
import { TouchTarget } from './TouchTarget';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'tinted' | 'floating' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color,
  isDisabled,
}: IconButtonProps) {
  const { palette, floatingShadow } = useAppearance();
  const variantStyles = {
    filled: { backgroundColor: palette.surfaceSecondary },
    tinted: { backgroundColor: palette.accentTint },
    floating: [floatingShadow, { backgroundColor: palette.card }],
    plain: null,
  };
  return (
    <TouchTarget
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant]]}
    >
      <AppIcon icon={icon} color={color} size={variant === 'plain' ? 18 : 22} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
