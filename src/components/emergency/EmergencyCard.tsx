// The large 112 button at the top of Home. It only opens the confirm sheet.
import PhoneIcon from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { EMERGENCY_NUMBER } from '../../domain/emergencyNumber';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { TouchTarget } from '../TouchTarget';

export function EmergencyCard() {
  const { t } = useTranslation();
  const { palette } = useAppearance();
  const { emergency } = useServices();
  return (
    <TouchTarget
      aria-label={t('emergency.call')}
      accessibilityHint={t('emergency.cardDetail')}
      onPress={() => emergency.openSheet()}
      style={[styles.card, { backgroundColor: palette.dangerFill }]}
    >
      <View style={styles.text}>
        <AppText variant="numeral" color="textOnFill" style={styles.number}>
          {EMERGENCY_NUMBER}
        </AppText>
        <AppText variant="rowTitle" color="textOnFill">
          {t('emergency.cardTitle')}
        </AppText>
        <AppText variant="detail" color="textOnFill">
          {t('emergency.cardDetail')}
        </AppText>
      </View>
      <View style={[styles.halo, { backgroundColor: palette.dangerHalo }]}>
        <View style={[styles.disc, { backgroundColor: palette.textOnFill }]}>
          <AppIcon icon={PhoneIcon} color="dangerFill" size={32} />
        </View>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.gutter,
    borderRadius: RADIUS.emergencyCard,
  },
  text: { gap: 1 },
  number: { fontVariant: ['proportional-nums'] },
  halo: {
    position: 'absolute',
    top: SPACING.lg,
    right: SPACING.gutter,
    padding: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  disc: { padding: SPACING.lg, borderRadius: RADIUS.pill },
});
