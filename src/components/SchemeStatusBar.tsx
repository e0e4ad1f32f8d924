// Sets the status bar's icons to suit the current colour scheme.
import { StatusBar } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';

export function SchemeStatusBar() {
  const { scheme } = useAppearance();
  return <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />;
}
