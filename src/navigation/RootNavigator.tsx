// The app's one stack. Which screens exist follows from onboarding and from the walk.
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppearance } from '../context/AppearanceContext';
import { useSettings } from '../hooks/useProfile';
import { useHasWalk } from '../hooks/useWalk';
import { CameraScreen } from '../screens/media/CameraScreen';
import { MediaGalleryScreen } from '../screens/media/MediaGalleryScreen';
import { MediaViewerScreen } from '../screens/media/MediaViewerScreen';
import { ContactSetupScreen } from '../screens/onboarding/ContactSetupScreen';
import { PermissionStepScreen } from '../screens/onboarding/PermissionStepScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { FavoriteRouteDetailScreen } from '../screens/routes/FavoriteRouteDetailScreen';
import { FavoriteRouteListScreen } from '../screens/routes/FavoriteRouteListScreen';
import { DestinationSearchScreen } from '../screens/search/DestinationSearchScreen';
import { AppSettingsScreen } from '../screens/settings/AppSettingsScreen';
import { ContactEditScreen } from '../screens/settings/ContactEditScreen';
import { IncidentHistoryScreen } from '../screens/settings/IncidentHistoryScreen';
import { PhoneSetupScreen } from '../screens/settings/PhoneSetupScreen';
import { PracticeScreen } from '../screens/settings/PracticeScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { MainScreen } from './MainScreen';
import type { RootStackRoutes } from './types';

const Stack = createNativeStackNavigator<RootStackRoutes>();

export function RootNavigator() {
  const { scheme, palette } = useAppearance();
  const { onboarded } = useSettings();
  const hasWalk = useHasWalk();
  const isOnboarding = !onboarded && !hasWalk;
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: palette.background },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarding ? (
          <Stack.Group>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="PermissionStep" component={PermissionStepScreen} />
            <Stack.Screen name="ContactSetup" component={ContactSetupScreen} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="Main" component={MainScreen} />
            <Stack.Screen name="Camera" component={CameraScreen} />
            <Stack.Screen name="MediaGallery" component={MediaGalleryScreen} />
            <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
            <Stack.Screen name="AppSettings" component={AppSettingsScreen} />
            <Stack.Screen name="ContactEdit" component={ContactEditScreen} />
            <Stack.Screen name="PhoneSetup" component={PhoneSetupScreen} />
            <Stack.Screen name="Practice" component={PracticeScreen} />
            <Stack.Screen name="IncidentHistory" component={IncidentHistoryScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </Stack.Group>
        )}
        {/* These start a walk. They leave the stack when it starts, which uncovers it. */}
        {!isOnboarding && !hasWalk && (
          <Stack.Group>
            <Stack.Screen name="DestinationSearch" component={DestinationSearchScreen} />
            <Stack.Screen name="FavoriteRouteList" component={FavoriteRouteListScreen} />
            <Stack.Screen name="FavoriteRouteDetail" component={FavoriteRouteDetailScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
