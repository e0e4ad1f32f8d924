// The two ways to get help from a check-in: the contact, if there is one, and 112.
import PhoneIcon from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { useServices } from '../../context/ServicesContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useContact } from '../../hooks/useProfile';
import { EMERGENCY_NUMBER } from '../../services/CallService';
import { SPACING } from '../../theme/metrics';

interface CallButtonsProps {
  contactLabel: string;
  onCallContact: () => void;
}

export function CallButtons({ contactLabel, onCallContact }: CallButtonsProps) {
  const { t } = useTranslation();
  const { emergency } = useServices();
  const contact = useContact();
  const isShortened = useHasLargeText() && contact !== null;
  return (
    <View style={styles.row}>
      {contact && (
        <ActionButton
          variant="secondary"
          label={contactLabel}
          onPress={onCallContact}
          style={styles.contactButton}
        />
      )}
      <ActionButton
        variant="emergency"
        icon={isShortened ? undefined : PhoneIcon}
        label={isShortened ? EMERGENCY_NUMBER : t('emergency.call')}
        spokenLabel={t('emergency.call')}
        onPress={() => emergency.openSheet()}
        style={!contact && styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  contactButton: { flex: 1, paddingHorizontal: SPACING.sm },
  fill: { flex: 1 },
});
