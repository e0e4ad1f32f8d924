// A practice check-in, a test call, and what to tell the contact.
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { CallFailureBanner } from '../../components/banners/CallFailureBanner';
import { SetupBanner } from '../../components/banners/SetupBanner';
import { CallContactRow } from '../../components/CallContactRow';
import { InlineBanner } from '../../components/InlineBanner';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SectionLabel } from '../../components/SectionLabel';
import { TitleHeader } from '../../components/TitleHeader';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { useContact } from '../../hooks/useProfile';
import { useHasWalk } from '../../hooks/useWalk';
import { RADIUS, SPACING } from '../../theme/metrics';

const BRIEFING_SENTENCES = ['meaning', 'listen', 'act'] as const;

export function PracticeScreen() {
  const { t } = useTranslation();
  const { palette } = useAppearance();
  const { practice } = useServices();
  const contact = useContact();
  const hasWalk = useHasWalk();
  const result = useStore(practice.store, state => state.result);
  useEffect(() => () => practice.end(null), [practice]);

  return (
    <ScreenLayout header={<TitleHeader title={t('practice.title')} />}>
      <AppText color="textSecondary">{t('practice.message')}</AppText>
      <ActionButton
        icon={BellRingIcon}
        label={t('practice.start')}
        isDisabled={hasWalk}
        onPress={() => practice.start()}
      />
      {hasWalk && <InlineBanner tone="neutral" message={t('settings.duringWalk')} />}
      {result && (
        <InlineBanner
          tone="success"
          icon={CircleCheckIcon}
          message={t(`practice.result.${result}`)}
        />
      )}

      <SectionLabel title={t('practice.testCallTitle')} />
      <AppText color="textSecondary">{t('practice.testCallMessage')}</AppText>
      {contact ? <CallContactRow contact={contact} /> : <SetupBanner id="contact" />}
      <CallFailureBanner />

      <SectionLabel title={t('practice.briefingTitle')} />
      <View style={[styles.briefing, { backgroundColor: palette.accentTint }]}>
        {BRIEFING_SENTENCES.map(sentence => (
          <AppText key={sentence} selectable>
            {t(`practice.briefing.${sentence}`)}
          </AppText>
        ))}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  briefing: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
});
