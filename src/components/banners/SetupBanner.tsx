// One phone setup problem, with its fix.
import { useTranslation } from 'react-i18next';
import type { SetupItemId } from '../../domain/phoneSetup';
import { useSetupAction } from '../../hooks/useSetupAction';
import { InlineBanner } from '../InlineBanner';
import { SETUP_ICONS } from './setupIcons';

interface SetupBannerProps {
  id: SetupItemId;
}

export function SetupBanner({ id }: SetupBannerProps) {
  const { t } = useTranslation();
  return (
    <InlineBanner
      icon={SETUP_ICONS[id]}
      message={t(`setup.item.${id}.warning`)}
      action={useSetupAction(id)}
    />
  );
}
