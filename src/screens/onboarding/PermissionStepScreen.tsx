// Explains one permission before the system asks for it, and what refusing it means.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { SETUP_ICONS } from '../../components/banners/setupIcons';
import { Illustration } from '../../components/Illustration';
import { InlineBanner } from '../../components/InlineBanner';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TapGuard } from '../../components/TapGuard';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePhoneSetup } from '../../hooks/usePhoneSetup';
import { useWindowTraits } from '../../hooks/useWindowTraits';
import type { ScreenProps } from '../../navigation/types';
import { StepHeader } from './StepHeader';
import { useOnboardingSteps } from './useOnboardingSteps';

/** What each permission lets her see. */
const CAPTION_KEYS = {
  location: 'home.gps.good',
  backgroundLocation: 'notification.walkInProgress',
  notifications: 'checkIn.title',
  phone: 'call.result.call_placed',
} as const;

export function PermissionStepScreen({ route }: ScreenProps<'PermissionStep'>) {
  const { stepIndex } = route.params;
  const { t } = useTranslation();
  const { phoneSetup } = useServices();
  const { readiness } = usePhoneSetup();
  const { permissionNames, stepCount, openStep } = useOnboardingSteps();
  const { runAction } = useAsyncAction();
  const { hasLargeText, isShort } = useWindowTraits();
  const [hasRefused, setHasRefused] = useState(false);
  const name = permissionNames[stepIndex];
  if (!name) return null;

  const handleContinue = () => openStep(stepIndex + 1);
  const handleAllow = () =>
    runAction(async () => {
      if ((await phoneSetup.requestPermission(name)) === 'granted') handleContinue();
      else setHasRefused(true);
    });

  const footer =
    hasRefused || readiness[name] ? (
      <>
        {!readiness[name] && (
          <InlineBanner
            message={t(`setup.item.${name}.warning`)}
            action={{ label: t('common.allow'), onPress: () => phoneSetup.fixItem(name) }}
          />
        )}
        <ActionButton label={t('common.continue')} onPress={handleContinue} />
      </>
    ) : (
      <>
        <ActionButton label={t(`onboarding.permission.${name}.action`)} onPress={handleAllow} />
        <ActionButton
          variant="text"
          size="compact"
          label={t('onboarding.notNow')}
          onPress={() => setHasRefused(true)}
        />
      </>
    );
  // Continue takes the position of "Not now", and a double tap would skip the warning.
  return (
    <TapGuard contentKey={hasRefused}>
      <ScreenLayout
        header={<StepHeader stepIndex={stepIndex} stepCount={stepCount} />}
        footer={footer}
      >
        {!hasLargeText && (
          <Illustration
            icon={SETUP_ICONS[name]}
            caption={isShort ? undefined : t(CAPTION_KEYS[name])}
            size="wide"
          />
        )}
        <AppText variant={isShort ? 'sheetTitle' : 'pageTitle'} role="heading">
          {t(`onboarding.permission.${name}.title`)}
        </AppText>
        <AppText color="textSecondary">{t(`onboarding.permission.${name}.message`)}</AppText>
      </ScreenLayout>
    </TapGuard>
  );
}
