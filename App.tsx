// The providers, the app's content, and the 112 sheet above everything.
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { EmergencySheet } from './src/components/emergency/EmergencySheet';
import { SchemeStatusBar } from './src/components/SchemeStatusBar';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { AppContent } from './src/navigation/AppContent';
import { LaunchScreen } from './src/screens/home/LaunchScreen';
import type { Services } from './src/services/createServices';

interface AppProps {
  services: Services;
}

export default function App({ services }: AppProps) {
  const launchStatus = useStore(services.launch.store, ({ status }) => status);
  const isEmergencySheetOpen = useStore(services.emergency.store, ({ isOpen }) => isOpen);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <AppearanceProvider>
            <SchemeStatusBar />
            <View collapsable={false} aria-hidden={isEmergencySheetOpen} style={styles.fill}>
              {launchStatus === 'ready' ? (
                <AppContent />
              ) : (
                <LaunchScreen hasFailed={launchStatus === 'failed'} />
              )}
            </View>
            {isEmergencySheetOpen && <EmergencySheet />}
          </AppearanceProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
