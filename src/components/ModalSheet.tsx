// A bottom sheet over a dimmed screen, open for as long as it is mounted.
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useAppearance } from '../context/AppearanceContext';
import { useBackPress } from '../hooks/useBackPress';
import { useWindowTraits } from '../hooks/useWindowTraits';
import { AppText } from './AppText';
import { SHEET_TRANSITION_DURATION_MS, SheetPanel } from './SheetPanel';

interface ModalSheetProps {
  title: string;
  message: string;
  children: ReactNode;
  onClose: () => void;
  /** False where a stray touch must not close the sheet. Back still does. */
  closesOnBackdropPress?: boolean;
}

export function ModalSheet({
  title,
  message,
  children,
  onClose,
  closesOnBackdropPress = true,
}: ModalSheetProps) {
  const { palette } = useAppearance();
  useBackPress(true, onClose);

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  // Large text would push the buttons out of view, so the message follows them there.
  const { hasLargeText } = useWindowTraits();
  const messageText = (
    <AppText color="textSecondary" isCentered style={styles.message}>
      {message}
    </AppText>
  );

  // Without collapsable={false} the root has no native view to receive VoiceOver's escape gesture.
  return (
    <View
      collapsable={false}
      aria-modal
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        entering={FadeIn.duration(SHEET_TRANSITION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }]}
      >
        {closesOnBackdropPress && (
          <Pressable aria-hidden onPress={() => onClose()} style={StyleSheet.absoluteFill} />
        )}
      </Animated.View>
      <SheetPanel onClose={onClose}>
        <AppText variant="sheetTitle" role="heading" isCentered>
          {title}
        </AppText>
        {!hasLargeText && messageText}
        {children}
        {hasLargeText && messageText}
      </SheetPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: 6 },
});
