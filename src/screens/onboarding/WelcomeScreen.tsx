// The first screen of a fresh install: what check-ins are.
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import PhoneOutgoingIcon from 'lucide-react-native/icons/phone-outgoing';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { StorageBanners } from '../../components/banners/StorageBanners';
import { EmergencyButton } from '../../components/emergency/EmergencyButton';
import { HeaderBar } from '../../components/HeaderBar';
import { IconBadge } from '../../components/IconBadge';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { MapLayout } from '../../components/map/MapLayout';
import { useServices } from '../../context/ServicesContext';
import { useWindowTraits } from '../../hooks/useWindowTraits';
import { useOnboardingSteps } from './useOnboardingSteps';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { canPlaceCalls } = useServices();
  const { isShort } = useWindowTraits();
  const { openStep } = useOnboardingSteps();
  return (
    <MapLayout
      renderMap={() => !isShort && <Illustration size="fill" />}
      header={
        <HeaderBar trailing={<EmergencyButton />}>
          <AppText variant="sheetTitle">{t('common.appName')}</AppText>
        </HeaderBar>
      }
      footer={<ActionButton label={t('common.continue')} onPress={() => openStep(0)} />}
    >
      <StorageBanners />
      <AppText variant="pageTitle" role="heading">
        {t('onboarding.title')}
      </AppText>
      <View>
        <ListRow
          leading={<IconBadge icon={FootprintsIcon} />}
          title={t('onboarding.walkTitle')}
          details={[t('onboarding.walkDetail')]}
        />
        <ListRow
          leading={<IconBadge icon={BellRingIcon} />}
          title={t('onboarding.askTitle')}
          details={[t('onboarding.askDetail')]}
        />
        <ListRow
          leading={
            <IconBadge icon={PhoneOutgoingIcon} tone={canPlaceCalls ? 'accent' : 'warning'} />
          }
          title={t('onboarding.callTitle')}
          details={[t(canPlaceCalls ? 'onboarding.callDetail' : 'onboarding.callDetailTap')]}
        />
      </View>
      <AppText variant="detail" color="textSecondary" isCentered>
        {t('onboarding.privacy')}
      </AppText>
    </MapLayout>
  );
}
