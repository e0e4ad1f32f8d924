// Covers every screen during a check-in or an escalation. It is always dark, so as not to dazzle.
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SchemeStatusBar } from '../../components/SchemeStatusBar';
import { AppearanceProvider } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { useBackPress } from '../../hooks/useBackPress';
import type { Overlay } from '../../hooks/useOverlay';
import { EscalationScreen } from './EscalationScreen';
import { PracticePrompt } from './PracticePrompt';
import { WalkPrompt } from './WalkPrompt';

interface CheckInOverlayProps {
  overlay: Overlay;
}

export function CheckInOverlay({ overlay }: CheckInOverlayProps) {
  const isEmergencySheetOpen = useStore(useServices().emergency.store, ({ isOpen }) => isOpen);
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
