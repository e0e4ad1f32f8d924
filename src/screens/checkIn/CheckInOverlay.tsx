// Covers every screen during a check-in or an escalation. It is always dark, so as not to dazzle.
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SchemeStatusBar } from '../../components/SchemeStatusBar';
import { AppearanceProvider } from '../../context/AppearanceContext';
import { useBackPress } from '../../hooks/useBackPress';
import { useIsEmergencySheetOpen, type Overlay } from '../../hooks/useOverlay';
import { EscalationScreen } from './EscalationScreen';
import { PracticePrompt } from './PracticePrompt';
import { WalkPrompt } from './WalkPrompt';

interface CheckInOverlayProps {
  overlay: Overlay;
}

export function CheckInOverlay({ overlay }: CheckInOverlayProps) {
  const isEmergencySheetOpen = useIsEmergencySheetOpen();
  useBackPress(!isEmergencySheetOpen);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <AppearanceProvider scheme="dark">
      <SchemeStatusBar />
      <View style={styles.fill}>
        {overlay === 'prompt' && <WalkPrompt />}
        {overlay === 'practice' && <PracticePrompt />}
        {overlay === 'escalation' && <EscalationScreen />}
      </View>
    </AppearanceProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
