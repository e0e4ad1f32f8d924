// Chooses how long check-ins are paused.
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ModalSheet } from '../../components/ModalSheet';
import { useServices } from '../../context/ServicesContext';
import { MINUTE_MS, PAUSE_DURATIONS_MIN } from '../../domain/thresholds';

interface PauseSheetProps {
  onClose: () => void;
}

export function PauseSheet({ onClose }: PauseSheetProps) {
  const { t } = useTranslation();
  const { monitor } = useServices();

  function handlePause(minutes: number) {
    monitor.dispatch({ type: 'pause_requested', durationMs: minutes * MINUTE_MS });
    onClose();
  }

  return (
    <ModalSheet title={t('walk.pauseTitle')} message={t('walk.pauseMessage')} onClose={onClose}>
      {PAUSE_DURATIONS_MIN.map(minutes => (
        <ActionButton
          key={minutes}
          variant="tinted"
          label={t('walk.pauseMinutes', { minutes })}
          onPress={() => handlePause(minutes)}
        />
      ))}
      <ActionButton variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </ModalSheet>
  );
}
