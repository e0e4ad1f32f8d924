// The button that dials 112: it fills while she holds it. EmergencyService times the hold.
import PhoneIcon from 'lucide-react-native/icons/phone';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { EMERGENCY_HOLD_MS } from '../../domain/thresholds';
import { useWindowTraits } from '../../hooks/useWindowTraits';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';

/** The fill reports progress, so it also runs with reduced motion. */
const FILL_TIMING = {
  duration: EMERGENCY_HOLD_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const RELEASE_TIMING = { duration: 150 };
/** How far a shaking finger may leave the button without ending the hold. */
const PRESS_RETENTION_OFFSET = 60;

export function HoldButton() {
  const { t } = useTranslation();
  const { palette } = useAppearance();
  const { emergency } = useServices();
  const { isNarrow } = useWindowTraits();
  const isAwaitingConfirmation = useStore(emergency.store, sheet => sheet.isAwaitingConfirmation);
  const label = t(isAwaitingConfirmation ? 'emergency.confirm' : 'emergency.hold');

  const fillFraction = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fillFraction.get() }] }));

  useEffect(() => {
    if (isAwaitingConfirmation) AccessibilityInfo.announceForAccessibility(label);
  }, [isAwaitingConfirmation, label]);
  useEffect(() => () => emergency.endHold(), [emergency]);

  function handlePressIn() {
    emergency.beginHold();
    fillFraction.set(0);
    fillFraction.set(withTiming(1, FILL_TIMING));
  }

  function handlePressOut() {
    emergency.endHold();
    fillFraction.set(withTiming(0, RELEASE_TIMING));
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={t('emergency.holdHint')}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      // Only assistive technology sends these: the action on Android, and the tap on iOS.
      accessibilityActions={[{ name: 'activate', label }]}
      onAccessibilityAction={() => emergency.confirmStep()}
      onAccessibilityTap={() => emergency.confirmStep()}
      style={[styles.button, { backgroundColor: palette.dangerFill }]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.fill,
          { backgroundColor: palette.dangerFillPressed },
          fillStyle,
        ]}
      />
      {!isNarrow && <AppIcon icon={PhoneIcon} color="textOnFill" size={22} />}
      <AppText variant="header" color="textOnFill" isCentered style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 76,
    padding: SPACING.md,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  fill: { transformOrigin: 'left' },
  label: { flexShrink: 1, userSelect: 'none' },
});
