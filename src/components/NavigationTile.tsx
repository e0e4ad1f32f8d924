// An outlined card that leads to one of the app's main jobs.
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { useWindowTraits } from '../hooks/useWindowTraits';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { TouchTarget } from './TouchTarget';

interface NavigationTileProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function NavigationTile({ icon, title, detail, onPress, isDisabled }: NavigationTileProps) {
  const { palette } = useAppearance();
  const flexBasis = useWindowTraits().hasLargeText ? '100%' : '45%';
  return (
    <TouchTarget
      aria-label={title}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.tile,
        { flexBasis, backgroundColor: palette.card, borderColor: palette.border },
      ]}
    >
      <IconBadge icon={icon} />
      <View>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
