// Says whether check-ins are on and what a missed one does. It opens Settings.
import { useNavigation } from '@react-navigation/native';
import PauseIcon from 'lucide-react-native/icons/pause';
import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { TouchTarget } from '../../components/TouchTarget';
import { useAppearance } from '../../context/AppearanceContext';
import { getRemainingSeconds } from '../../domain/checkIn';
import { SECOND_MS } from '../../domain/thresholds';
import { formatElapsedTime } from '../../helpers/format';
import { useWindowTraits } from '../../hooks/useWindowTraits';
import { usePhoneSetup } from '../../hooks/usePhoneSetup';
import { useContact } from '../../hooks/useProfile';
import { useWalk } from '../../hooks/useWalk';
import { RADIUS, SPACING } from '../../theme/metrics';

/** A longer name would cut off the end of the sentence. */
const MAX_SHOWN_NAME_LENGTH = 16;

export function ProtectionCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { palette, floatingShadow } = useAppearance();
  const contact = useContact();
  const { callCapability } = usePhoneSetup();
  const { hasLargeText } = useWindowTraits();
  const pauseSeconds = useWalk(({ pauseEndsAtMs, updatedAtMs }) =>
    pauseEndsAtMs === null ? null : getRemainingSeconds(pauseEndsAtMs, updatedAtMs),
  );

  const isPaused = pauseSeconds !== null;
  const isFullyProtected = !isPaused && contact !== null && callCapability === 'automatic';
  const warningIcon = isPaused ? PauseIcon : ShieldAlertIcon;
  const title = t(isPaused ? 'walk.checkInsPaused' : 'walk.checkInsOn');
  const protection = contact
    ? t(`walk.protection.${callCapability}`, {
        name: contact.name.length > MAX_SHOWN_NAME_LENGTH ? t('contact.genericName') : contact.name,
      })
    : t('walk.protection.noContact');
  const detail = isPaused
    ? t('walk.resumesIn', { time: formatElapsedTime(pauseSeconds * SECOND_MS) })
    : protection;

  return (
    <TouchTarget
      aria-label={`${title}. ${detail}`}
      accessibilityHint={t('walk.settingsHint')}
      onPress={() => navigation.navigate('AppSettings')}
      style={[styles.card, floatingShadow, { backgroundColor: palette.card }]}
    >
      {!hasLargeText && (
        <AppIcon
          icon={isFullyProtected ? ShieldCheckIcon : warningIcon}
          color={isFullyProtected ? 'successText' : 'warningText'}
          size={22}
        />
      )}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {(!hasLargeText || isPaused) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 54,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
