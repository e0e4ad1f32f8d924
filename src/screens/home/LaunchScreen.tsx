// The first frame: 112 works here while the stored data loads, or if it fails to.
import { useTranslation } from 'react-i18next';
import { ReadFailureMessage } from '../../components/ReadFailureMessage';
import { StateMessage } from '../../components/StateMessage';
import { useServices } from '../../context/ServicesContext';
import { HomeLayout } from './HomeLayout';

interface LaunchScreenProps {
  hasFailed: boolean;
}

export function LaunchScreen({ hasFailed }: LaunchScreenProps) {
  const { t } = useTranslation();
  const { launch } = useServices();
  return (
    <HomeLayout>
      {hasFailed ? (
        <ReadFailureMessage onRetry={() => launch.launch()} />
      ) : (
        <StateMessage message={t('common.loading')} />
      )}
    </HomeLayout>
  );
}
