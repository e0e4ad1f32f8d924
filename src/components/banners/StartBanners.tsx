// Says why a walk cannot start from this screen.
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { usePhoneSetup } from '../../hooks/usePhoneSetup';
import { InlineBanner } from '../InlineBanner';
import { SetupBanner } from './SetupBanner';

interface StartBannersProps {
  isAlreadyThere?: boolean;
}

export function StartBanners({ isAlreadyThere }: StartBannersProps) {
  const { t } = useTranslation();
  const { walkBlocker } = usePhoneSetup();
  if (walkBlocker) return <SetupBanner id={walkBlocker} />;
  return isAlreadyThere ? (
    <InlineBanner tone="accent" icon={CircleCheckIcon} message={t('walk.alreadyThere')} />
  ) : null;
}
