// The steps after the welcome screen: this phone's permissions, then the contact.
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import type { RootStackRoutes } from '../../navigation/types';

const ONBOARDING_PERMISSIONS = [
  'location',
  'backgroundLocation',
  'notifications',
  'phone',
] as const;

export function useOnboardingSteps() {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackRoutes>>();
  const permissions = useStore(useServices().phoneSetup.store, setup => setup.permissions);
  const permissionNames = ONBOARDING_PERMISSIONS.filter(
    name => permissions[name] !== 'not_applicable',
  );

  function openStep(stepIndex: number) {
    // After the first tap of a double tap, the next step is already on the stack.
    if (!navigation.isFocused()) return;
    if (stepIndex < permissionNames.length) navigation.push('PermissionStep', { stepIndex });
    else navigation.navigate('ContactSetup');
  }

  return { permissionNames, stepCount: permissionNames.length + 1, openStep };
}
