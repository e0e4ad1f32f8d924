// What check-ins need from the phone: problems first, each with its fix.
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import InfoIcon from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { SetupBanner } from '../../components/banners/SetupBanner';
import { SETUP_ICONS } from '../../components/banners/setupIcons';
import { IconBadge } from '../../components/IconBadge';
import { InlineBanner } from '../../components/InlineBanner';
import { ListRow } from '../../components/ListRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SectionLabel } from '../../components/SectionLabel';
import { TitleHeader } from '../../components/TitleHeader';
import { useServices } from '../../context/ServicesContext';
import { SETUP_ITEM_IDS } from '../../domain/phoneSetup';
import { usePhoneSetup } from '../../hooks/usePhoneSetup';

export function PhoneSetupScreen() {
  const { t } = useTranslation();
  const { canPlaceCalls } = useServices();
  const { readiness, problems } = usePhoneSetup();
  const readyItemIds = SETUP_ITEM_IDS.filter(id => readiness[id]);

  return (
    <ScreenLayout header={<TitleHeader title={t('setup.title')} />}>
      {problems.length > 0 ? (
        <SectionLabel title={t('setup.problems', { count: problems.length })} />
      ) : (
        <InlineBanner tone="success" icon={CircleCheckIcon} message={t('setup.ready')} />
      )}
      {problems.map(id => (
        <SetupBanner key={id} id={id} />
      ))}
      <InlineBanner
        tone="neutral"
        icon={InfoIcon}
        message={t(canPlaceCalls ? 'setup.manufacturerAdvice' : 'setup.iphoneAdvice')}
      />
      {readyItemIds.length > 0 && <SectionLabel title={t('setup.itemReady')} />}
      <View>
        {readyItemIds.map(id => (
          <ListRow
            key={id}
            leading={<IconBadge icon={SETUP_ICONS[id]} />}
            title={t(`setup.item.${id}.title`)}
            details={[t(`setup.item.${id}.detail`)]}
            accessory={<AppIcon icon={CircleCheckIcon} color="successText" size={22} />}
          />
        ))}
      </View>
    </ScreenLayout>
  );
}
