// What the viewfinder shows when the camera cannot run.
import CameraOffIcon from 'lucide-react-native/icons/camera-off';
import MicOffIcon from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../components/IconBadge';
import { StateMessage } from '../../components/StateMessage';
import { useSetupAction } from '../../hooks/useSetupAction';
import type { CameraStatus } from '../../ports/CameraSurface';

interface PermissionMessageProps {
  permission: 'camera' | 'microphone';
}

export function PermissionMessage({ permission }: PermissionMessageProps) {
  const { t } = useTranslation();
  return (
    <StateMessage
      picture={
        <IconBadge
          icon={permission === 'camera' ? CameraOffIcon : MicOffIcon}
          tone="warning"
          size={72}
          isRound
        />
      }
      title={t(`camera.denied.${permission}.title`)}
      message={t(`camera.denied.${permission}.message`)}
      action={useSetupAction(permission)}
    />
  );
}

interface CameraStatusMessageProps {
  status: CameraStatus;
  onRetry: () => void;
}

export function CameraStatusMessage({ status, onRetry }: CameraStatusMessageProps) {
  const { t } = useTranslation();
  if (status === 'ready') return null;
  if (status === 'starting') return <StateMessage message={t('camera.starting')} />;
  return (
    <StateMessage
      picture={<IconBadge icon={CameraOffIcon} tone="neutral" size={72} isRound />}
      title={t(`camera.unavailable.${status}.title`)}
      message={t(`camera.unavailable.${status}.message`)}
      action={status === 'failed' ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
