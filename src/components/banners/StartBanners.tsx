// Says why a walk cannot start from this screen.
import { usePhoneSetup } from '../../hooks/usePhoneSetup';
import { AlreadyThereBanner } from './AlreadyThereBanner';
import { SetupBanner } from './SetupBanner';

interface StartBannersProps {
  isAlreadyThere: boolean;
}

export function StartBanners({ isAlreadyThere }: StartBannersProps) {
  const { walkBlocker } = usePhoneSetup();
  if (walkBlocker) return <SetupBanner id={walkBlocker} />;
  return isAlreadyThere ? <AlreadyThereBanner /> : null;
}
