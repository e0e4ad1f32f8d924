// "I'm okay", the contact and 112. They keep their positions from the prompt to the escalation,
// so that a tap that comes too late never lands on a different action.
import CheckIcon from 'lucide-react-native/icons/check';
import PhoneIcon from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { useServices } from '../../context/ServicesContext';
import { EMERGENCY_NUMBER } from '../../domain/emergencyNumber';
import { useContact } from '../../hooks/useProfile';
import { useWindowTraits } from '../../hooks/useWindowTraits';
import { SPACING } from '../../theme/metrics';

interface AnswerButtonsProps {
  contactLabel: string;
  onConfirmOk: () => void;
  onCallContact: () => void;
}

export function AnswerButtons({ contactLabel, onConfirmOk, onCallContact }: AnswerButtonsProps) {
  const { t } = useTranslation();
  const { emergency } = useServices();
  const contact = useContact();
  const { hasLargeText, isNarrow, isShort } = useWindowTraits();
  return (
    <>
      <ActionButton
        size="large"
        icon={CheckIcon}
        label={t('checkIn.confirmOk')}
        onPress={onConfirmOk}
        style={!isShort && styles.okButton}
      />
      <View style={styles.row}>
        {contact && (
          <ActionButton
            variant="secondary"
            label={hasLargeText ? t('contact.shortLabel') : contactLabel}
            spokenLabel={contactLabel}
            onPress={onCallContact}
            style={styles.fill}
          />
        )}
        <ActionButton
          variant="emergency"
          icon={PhoneIcon}
          label={isNarrow && contact ? EMERGENCY_NUMBER : t('emergency.call')}
          spokenLabel={t('emergency.call')}
          onPress={() => emergency.openSheet()}
          style={contact ? styles.emergencyButton : styles.fill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  okButton: { marginBottom: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.sm },
  emergencyButton: { minWidth: 88, paddingHorizontal: SPACING.lg },
  fill: { flex: 1 },
});
