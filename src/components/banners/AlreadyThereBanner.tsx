// Says that a walk did not start because she is at its destination.
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { InlineBanner } from '../InlineBanner';

interface AlreadyThereBannerProps {
  onDismiss?: () => void;
}

export function AlreadyThereBanner({ onDismiss }: AlreadyThereBannerProps) {
  const { t } = useTranslation();
  return (
    <InlineBanner
      tone="accent"
      icon={CircleCheckIcon}
      message={t('walk.alreadyThere')}
      onDismiss={onDismiss}
    />
  );
}
