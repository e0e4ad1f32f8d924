// The state of a screen whose stored data could not be read.
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { IconBadge } from './IconBadge';
import { StateMessage } from './StateMessage';

interface ReadFailureMessageProps {
  onRetry: () => void;
}

export function ReadFailureMessage({ onRetry }: ReadFailureMessageProps) {
  const { t } = useTranslation();
  return (
    <StateMessage
      picture={<IconBadge icon={TriangleAlertIcon} tone="warning" size={72} isRound />}
      title={t('storage.readFailedTitle')}
      message={t('storage.readFailedMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
