// A decorative icon in one of the theme's colours.
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import type { ColorName } from '../theme/palettes';

interface AppIconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function AppIcon({ icon: Icon, color = 'text', size = 20 }: AppIconProps) {
  const { palette } = useAppearance();
  return (
    <View aria-hidden>
      <Icon color={palette[color]} size={size} />
    </View>
  );
}
