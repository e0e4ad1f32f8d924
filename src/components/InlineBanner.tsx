// A tinted notice with an optional action.
import type { LucideIcon } from 'lucide-react-native';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useAppearance } from '../context/AppearanceContext';
import { useWindowTraits } from '../hooks/useWindowTraits';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { TONES, type Tone } from '../theme/tones';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { TouchTarget } from './TouchTarget';

interface InlineBannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function InlineBanner({
  message,
  tone = 'warning',
  icon = TriangleAlertIcon,
  action,
  onDismiss,
}: InlineBannerProps) {
  const { t } = useTranslation();
  const { palette } = useAppearance();
  const { hasLargeText } = useWindowTraits();
  const { text, background } = TONES[tone];
  return (
    <Animated.View
      entering={FadeIn.duration(200)}
      style={[styles.banner, { backgroundColor: palette[background] }]}
    >
      {!hasLargeText && (
        <View style={styles.icon}>
          <AppIcon icon={icon} color={text} />
        </View>
      )}
      <View style={styles.content}>
        <AppText
          variant="detail"
          color={text}
          role="alert"
          accessibilityLiveRegion="polite"
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <TouchTarget onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" color={text}>
              {action.label}
            </AppText>
          </TouchTarget>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={XIcon}
          label={t('common.dismiss')}
          variant="plain"
          color={text}
          onPress={onDismiss}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.button,
  },
  icon: { alignSelf: 'flex-start', marginTop: 14 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 170, padding: 10 },
  action: {
    justifyContent: 'center',
    marginLeft: 'auto',
    maxWidth: '100%',
    paddingLeft: 10,
    paddingRight: 14,
  },
});
