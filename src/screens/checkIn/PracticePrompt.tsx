// The prompt of a practice check-in. Its 112 button is the real, guarded one.
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { getRemainingSeconds } from '../../domain/checkIn';
import { useNowMs } from '../../hooks/useNowMs';
import { CheckInPrompt } from './CheckInPrompt';

export function PracticePrompt() {
  const { t } = useTranslation();
  const { practice } = useServices();
  const expiresAtMs = useStore(practice.store, state => state.expiresAtMs);
  const nowMs = useNowMs();
  if (expiresAtMs === null) return null;

  return (
    <CheckInPrompt
      reason={t('practice.badge')}
      remainingSeconds={getRemainingSeconds(expiresAtMs, nowMs)}
      onConfirmOk={() => practice.end('ok')}
      onCallContact={() => practice.end('contact')}
    />
  );
}
