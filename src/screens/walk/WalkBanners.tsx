// Everything that weakens the walk's protection, most urgent first.
import SatelliteIcon from 'lucide-react-native/icons/satellite';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CallFailureBanner } from '../../components/banners/CallFailureBanner';
import { SetupBanners } from '../../components/banners/SetupBanners';
import { StorageBanners } from '../../components/banners/StorageBanners';
import { InlineBanner } from '../../components/InlineBanner';
import { useServices } from '../../context/ServicesContext';
import { getSignalState } from '../../domain/triggers';
import { useWalk } from '../../hooks/useWalk';

export function WalkBanners() {
  const { t } = useTranslation();
  const { monitor, background } = useServices();
  const signalState = useWalk(getSignalState);
  const wasInterrupted = useWalk(walk => walk.wasInterrupted);
  const hasStartFailed = useStore(background.store, state => state.hasStartFailed);

  return (
    <>
      <CallFailureBanner />
      {hasStartFailed && (
        <InlineBanner
          message={t('walk.backgroundFailed')}
          action={{ label: t('common.retry'), onPress: () => background.retryStart() }}
        />
      )}
      {signalState === 'waiting' && (
        <InlineBanner tone="accent" icon={SatelliteIcon} message={t('walk.signal.waiting')} />
      )}
      {signalState === 'lost' && (
        <InlineBanner icon={SatelliteIcon} message={t('walk.signal.lost')} />
      )}
      {wasInterrupted && (
        <InlineBanner
          message={t('walk.interrupted')}
          onDismiss={() => monitor.dispatch({ type: 'interruption_dismissed' })}
        />
      )}
      <SetupBanners />
      <StorageBanners />
    </>
  );
}
