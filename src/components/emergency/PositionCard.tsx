// Her last position with its accuracy and age, to read aloud. Absent when there is none.
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { formatCoordinates, formatRoundedDuration } from '../../helpers/format';
import { useLastFix } from '../../hooks/useLastFix';
import { useNowMs } from '../../hooks/useNowMs';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';

export function PositionCard() {
  const { t } = useTranslation();
  const { palette } = useAppearance();
  const lastFix = useLastFix();
  const nowMs = useNowMs();
  if (!lastFix) return null;

  return (
    <View accessible style={[styles.card, { backgroundColor: palette.surfaceSecondary }]}>
      <AppIcon icon={MapPinIcon} size={22} />
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {t('emergency.positionTitle')}
        </AppText>
        <AppText variant="metric">{formatCoordinates(lastFix)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('emergency.positionDetail', {
            accuracy: Math.ceil(lastFix.accuracyM),
            age: formatRoundedDuration(nowMs - lastFix.timeMs),
          })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.button,
  },
  text: { flex: 1 },
});
