// Replaces a screen that failed to render. 112 still works here.
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../components/IconBadge';
import { StateMessage } from '../../components/StateMessage';
import { HomeLayout } from './HomeLayout';

interface CrashScreenProps {
  onRetry: () => void;
}

export function CrashScreen({ onRetry }: CrashScreenProps) {
  const { t } = useTranslation();
  return (
    <HomeLayout>
      <StateMessage
        picture={<IconBadge icon={TriangleAlertIcon} tone="warning" size={72} isRound />}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </HomeLayout>
  );
}
