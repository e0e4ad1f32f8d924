// The last onboarding step: the emergency contact, which she may skip.
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ContactFormLayout } from '../../components/ContactFormLayout';
import { useServices } from '../../context/ServicesContext';
import { StepHeader } from './StepHeader';
import { useOnboardingSteps } from './useOnboardingSteps';

export function ContactSetupScreen() {
  const { t } = useTranslation();
  const { profile } = useServices();
  const { stepCount } = useOnboardingSteps();
  const finishOnboarding = () => profile.updateSettings({ onboarded: true });

  return (
    <ContactFormLayout
      header={<StepHeader stepIndex={stepCount - 1} stepCount={stepCount} />}
      heading={
        <AppText variant="pageTitle" role="heading">
          {t('contact.setupTitle')}
        </AppText>
      }
      footerButton={
        <ActionButton variant="secondary" label={t('contact.skip')} onPress={finishOnboarding} />
      }
      onSaved={finishOnboarding}
    />
  );
}
