// The navigator under the check-in overlay, once the stored data has loaded.
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { TapGuard } from '../components/TapGuard';
import { getWalkPhase } from '../domain/walkState';
import { useIsEmergencySheetOpen, useOverlay } from '../hooks/useOverlay';
import { useWalk } from '../hooks/useWalk';
import { CheckInOverlay } from '../screens/checkIn/CheckInOverlay';
import { CrashScreen } from '../screens/home/CrashScreen';
import { RootNavigator } from './RootNavigator';

export function AppContent() {
  const overlay = useOverlay();
  const phase = useWalk(getWalkPhase);
  const isEmergencySheetOpen = useIsEmergencySheetOpen();
  // Start, Finish, Discard, Cancel and the call buttons take each other's position on screen.
  const contentKey = `${overlay} ${phase} ${isEmergencySheetOpen}`;
  const renderFallback = (retry: () => void) => <CrashScreen onRetry={retry} />;

  return (
    <TapGuard contentKey={contentKey}>
      <View collapsable={false} aria-hidden={overlay !== null} style={styles.fill}>
        <ErrorBoundary renderFallback={renderFallback}>
          <RootNavigator />
        </ErrorBoundary>
      </View>
      {overlay && (
        <View style={StyleSheet.absoluteFill}>
          <ErrorBoundary renderFallback={renderFallback}>
            <CheckInOverlay overlay={overlay} />
          </ErrorBoundary>
        </View>
      )}
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
