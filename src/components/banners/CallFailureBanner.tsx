// Reports that the latest call to the contact neither started nor opened the dialer.
import PhoneOffIcon from 'lucide-react-native/icons/phone-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { InlineBanner } from '../InlineBanner';

export function CallFailureBanner() {
  const { t } = useTranslation();
  const { calls } = useServices();
  const incident = useStore(calls.store, ({ lastIncident }) => lastIncident);
  if (incident?.type !== 'contact_call' || incident.result !== 'failed') return null;

  const reason = t(`call.failure.${incident.failureReason ?? 'system_error'}`);
  return (
    <InlineBanner
      tone="danger"
      icon={PhoneOffIcon}
      message={t('call.notPlaced', { reason })}
      onDismiss={() => calls.dismissLastIncident()}
    />
  );
}
