// "Are you okay?", with its countdown and answers. A real check-in and a practice both use it.
import CheckIcon from 'lucide-react-native/icons/check';
import TimerIcon from 'lucide-react-native/icons/timer';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { InlineBanner } from '../../components/InlineBanner';
import { ProgressRing } from '../../components/ProgressRing';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StatusChip } from '../../components/StatusChip';
import { COUNTDOWN_MS, SECOND_MS } from '../../domain/thresholds';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { usePhoneSetup } from '../../hooks/usePhoneSetup';
import { useContact } from '../../hooks/useProfile';
import { describeTimeout } from '../../i18n/checkInText';
import { SPACING } from '../../theme/metrics';
import { CallButtons } from './CallButtons';

const ANNOUNCED_SECONDS = [20, 10, 5];
const SHORT_WINDOW_HEIGHT = 700;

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
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const hasLargeText = useHasLargeText();
  const isCompact = isShortWindow || hasLargeText;

  const consequence = describeTimeout(
    t,
    contact?.name ?? null,
    callCapability,
    isWaitingForCallEnd,
  );
  const announcement = `${t('checkIn.title')} ${reason}. ${consequence}`;
  const countdownLabel = t('checkIn.secondsLeft', { seconds: remainingSeconds });
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);
  useEffect(() => {
    if (ANNOUNCED_SECONDS.includes(remainingSeconds))
      AccessibilityInfo.announceForAccessibility(countdownLabel);
  }, [countdownLabel, remainingSeconds]);

  const footer = (
    <>
      <ActionButton
        size="large"
        icon={CheckIcon}
        label={t('checkIn.confirmOk')}
        onPress={onConfirmOk}
        style={!isCompact && styles.okButton}
      />
      <CallButtons contactLabel={t('checkIn.callContact')} onCallContact={onCallContact} />
    </>
  );
  return (
    <ScreenLayout footer={footer}>
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <StatusChip icon={TimerIcon} label={reason} tone="warning" />
        <AppText variant={isCompact ? 'pageTitle' : 'readout'} role="heading" isCentered>
          {t('checkIn.title')}
        </AppText>
        <View accessible role="timer" aria-label={countdownLabel}>
          <ProgressRing
            progress={(remainingSeconds * SECOND_MS) / COUNTDOWN_MS}
            size={isCompact ? 132 : 228}
            strokeWidth={isCompact ? 10 : 16}
            color="warningText"
          >
            <AppText variant={isCompact ? 'readout' : 'numeral'}>{remainingSeconds}</AppText>
            {!hasLargeText && (
              <AppText variant="detail" color="textSecondary">
                {t('checkIn.seconds')}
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
  okButton: { marginBottom: SPACING.md },
});
