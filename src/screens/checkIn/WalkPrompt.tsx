// The check-in of the current walk.
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { getRemainingSeconds, isWaitingForCallEnd } from '../../domain/checkIn';
import { useSettings } from '../../hooks/useProfile';
import { useWalk } from '../../hooks/useWalk';
import { describeCheckInReason } from '../../i18n/checkInText';
import { CheckInPrompt } from './CheckInPrompt';

export function WalkPrompt() {
  const { t } = useTranslation();
  const { monitor } = useServices();
  const { sensitivity } = useSettings();
  const walk = useWalk(state => state);
  if (!walk?.countdown || !walk.lastCheckIn) return null;

  return (
    <CheckInPrompt
      reason={describeCheckInReason(t, walk.lastCheckIn.reason, sensitivity)}
      remainingSeconds={getRemainingSeconds(walk.countdown.expiresAtMs, walk.updatedAtMs)}
      isWaitingForCallEnd={isWaitingForCallEnd(walk)}
      onConfirmOk={() => monitor.dispatch({ type: 'ok_confirmed' })}
      onCallContact={() => monitor.callContact()}
    />
  );
}
