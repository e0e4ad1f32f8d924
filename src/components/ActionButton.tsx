// The app's labelled button.
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { useWindowTraits } from '../hooks/useWindowTraits';
import { RADIUS, SPACING } from '../theme/metrics';
import { BUTTON_VARIANTS } from '../theme/tones';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_VARIANTS;
  size?: 'compact' | 'regular' | 'large';
  /** Left out where the window is narrow, so the label must stand by itself. */
  icon?: LucideIcon;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  spokenLabel = label,
  isDisabled,
  style,
}: ActionButtonProps) {
  const { palette } = useAppearance();
  const { text, background } = BUTTON_VARIANTS[variant];
  const isLarge = size === 'large';
  const { isNarrow } = useWindowTraits();
  return (
    <TouchTarget
      aria-label={spokenLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: palette[background] },
        style,
      ]}
    >
      {icon && (isLarge || !isNarrow) && (
        <AppIcon icon={icon} color={text} size={isLarge ? 26 : 18} />
      )}
      <AppText
        variant={isLarge ? 'sheetTitle' : 'rowTitle'}
        color={text}
        isCentered
        numberOfLines={size === 'compact' ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  compact: { gap: 6 },
  regular: { minHeight: 54 },
  large: { minHeight: 80, borderRadius: RADIUS.sheet },
  label: { flexShrink: 1 },
});
