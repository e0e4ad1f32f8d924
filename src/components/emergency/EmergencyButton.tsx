// The compact 112 button of a header. It only opens the confirm sheet.
import PhoneIcon from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { EMERGENCY_NUMBER } from '../../domain/emergencyNumber';
import { RADIUS, SPACING } from '../../theme/metrics';
import { ActionButton } from '../ActionButton';

export function EmergencyButton() {
  const { t } = useTranslation();
  const { emergency } = useServices();
  return (
    <ActionButton
      variant="emergency"
      icon={PhoneIcon}
      label={EMERGENCY_NUMBER}
      spokenLabel={t('emergency.call')}
      onPress={() => emergency.openSheet()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 68, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.pill },
});
