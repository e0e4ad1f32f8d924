// After a timeout or a call: what happened and when, her position, and what she can do next.
import PhoneOffIcon from 'lucide-react-native/icons/phone-off';
import PhoneOutgoingIcon from 'lucide-react-native/icons/phone-outgoing';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { PositionCard } from '../../components/emergency/PositionCard';
import { HeaderBar } from '../../components/HeaderBar';
import { IconBadge } from '../../components/IconBadge';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useServices } from '../../context/ServicesContext';
import { useContact } from '../../hooks/useProfile';
import { useWalk } from '../../hooks/useWalk';
import { useWindowTraits } from '../../hooks/useWindowTraits';
import { describeEscalation } from '../../i18n/checkInText';
import { SPACING } from '../../theme/metrics';
import { AnswerButtons } from './AnswerButtons';

export function EscalationScreen() {
  const { t } = useTranslation();
  const { monitor } = useServices();
  const contact = useContact();
  const { isShort } = useWindowTraits();
  const escalation = useWalk(walk => walk.escalation);
  const description = escalation && describeEscalation(t, escalation, contact?.name ?? null);

  const title = description?.title;
  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  if (!escalation || !description) return null;

  const isNobodyCalled = escalation.target === 'none' || escalation.report?.result === 'failed';
  const isContactCallPlaced =
    escalation.target === 'contact' && escalation.report?.result === 'call_placed';
  const footer = (
    <AnswerButtons
      contactLabel={t(isContactCallPlaced ? 'escalation.callAgain' : 'checkIn.callContact')}
      onConfirmOk={() => monitor.dispatch({ type: 'ok_confirmed' })}
      onCallContact={() => monitor.callContact()}
    />
  );
  const header = (
    <HeaderBar
      leading={
        <ActionButton
          variant="secondary"
          style={styles.finishButton}
          size="compact"
          label={t('walk.finish')}
          onPress={() => monitor.finishAfterUnlock()}
        />
      }
    />
  );
  return (
    <ScreenLayout header={header} footer={footer}>
      <View style={styles.content}>
        {!isShort && (
          <IconBadge
            icon={isNobodyCalled ? PhoneOffIcon : PhoneOutgoingIcon}
            tone="warning"
            size={80}
            isRound
          />
        )}
        <AppText variant="sheetTitle" role="heading" isCentered style={styles.title}>
          {description.title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {description.detail} {t('escalation.recording')}
        </AppText>
        <PositionCard />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  title: { maxWidth: 280 },
  finishButton: { paddingHorizontal: SPACING.lg },
});
