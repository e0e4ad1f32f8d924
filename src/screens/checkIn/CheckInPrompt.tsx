// "Are you okay?", with its countdown and answers. A real check-in and a practice both use it.
import TimerIcon from 'lucide-react-native/icons/timer';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { InlineBanner } from '../../components/InlineBanner';
import { ProgressRing } from '../../components/ProgressRing';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StatusChip } from '../../components/StatusChip';
import { COUNTDOWN_MS, SECOND_MS } from '../../domain/thresholds';
import { useWindowTraits } from '../../hooks/useWindowTraits';
import { usePhoneSetup } from '../../hooks/usePhoneSetup';
import { useContact } from '../../hooks/useProfile';
import { describeTimeout } from '../../i18n/checkInText';
import { SPACING } from '../../theme/metrics';
import { AnswerButtons } from './AnswerButtons';

const ANNOUNCED_SECONDS = [20, 10, 5];

interface CheckInPromptProps {
  reason: string;
  remainingSeconds: number;
  isWaitingForCallEnd?: boolean;
  onConfirmOk: () => void;
  onCallContact: () => void;
}

export function CheckInPrompt({
  reason,
  remainingSeconds,
  isWaitingForCallEnd = false,
  onConfirmOk,
  onCallContact,
}: CheckInPromptProps) {
  const { t } = useTranslation();
  const contact = useContact();
  const { callCapability } = usePhoneSetup();
  const { hasLargeText, isShort } = useWindowTraits();

  const consequence = describeTimeout(
    t,
    contact?.name ?? null,
    callCapability,
    isWaitingForCallEnd,
  );
  const announcement = `${t('checkIn.title')} ${reason}. ${consequence}`;
  const countdownLabel = t('checkIn.secondsLeft', { count: remainingSeconds });
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);
  useEffect(() => {
    if (ANNOUNCED_SECONDS.includes(remainingSeconds))
      AccessibilityInfo.announceForAccessibility(countdownLabel);
  }, [countdownLabel, remainingSeconds]);

  const footer = (
    <AnswerButtons
      contactLabel={t('checkIn.callContact')}
      onConfirmOk={onConfirmOk}
      onCallContact={onCallContact}
    />
  );
  return (
    <ScreenLayout footer={footer}>
      <View style={[styles.content, isShort && styles.compactContent]}>
        <StatusChip icon={TimerIcon} label={reason} tone="warning" />
        <AppText variant={isShort ? 'pageTitle' : 'readout'} role="heading" isCentered>
          {t('checkIn.title')}
        </AppText>
        <View accessible role="timer" aria-label={countdownLabel}>
          <ProgressRing
            progress={(remainingSeconds * SECOND_MS) / COUNTDOWN_MS}
            size={isShort ? 132 : 228}
            strokeWidth={isShort ? 10 : 16}
            color="warningText"
          >
            <AppText variant={isShort ? 'readout' : 'numeral'}>{remainingSeconds}</AppText>
            {!hasLargeText && (
              <AppText variant="detail" color="textSecondary">
                {t('checkIn.seconds', { count: remainingSeconds })}
              </AppText>
            )}
          </ProgressRing>
        </View>
        {contact ? (
          <AppText isCentered>{consequence}</AppText>
        ) : (
          <View style={styles.warning}>
            <InlineBanner message={`${t('setup.item.contact.warning')}. ${consequence}`} />
          </View>
        )}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
  compactContent: { gap: SPACING.md },
  warning: { alignSelf: 'stretch' },
});
