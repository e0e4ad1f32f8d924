// A bottom sheet over a dimmed screen, open for as long as it is mounted.
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useAppearance } from '../context/AppearanceContext';
import { useBackPress } from '../hooks/useBackPress';
import { useScreenPadding } from '../hooks/useScreenPadding';
import { useWindowTraits } from '../hooks/useWindowTraits';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';

const TRANSITION_DURATION_MS = 200;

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
  const { paddingTop, paddingBottom } = useScreenPadding();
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
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }]}
      >
        {closesOnBackdropPress && (
          <Pressable aria-hidden onPress={() => onClose()} style={StyleSheet.absoluteFill} />
        )}
      </Animated.View>
      {/* Panning is left to the handle, so that a moving finger cannot cancel a hold. */}
      <BottomSheet
        accessible={false}
        animationConfigs={{ duration: TRANSITION_DURATION_MS }}
        enableContentPanningGesture={false}
        enablePanDownToClose
        onClose={onClose}
        topInset={paddingTop}
        backgroundStyle={[styles.background, { backgroundColor: palette.background }]}
        handleIndicatorStyle={[styles.handle, { backgroundColor: palette.border }]}
      >
        <BottomSheetScrollView
          bounces={false}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          <AppText variant="sheetTitle" role="heading" isCentered>
            {title}
          </AppText>
          {!hasLargeText && messageText}
          {children}
          {hasLargeText && messageText}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  handle: { width: 48 },
  content: { gap: 10, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
  message: { marginBottom: 6 },
});
