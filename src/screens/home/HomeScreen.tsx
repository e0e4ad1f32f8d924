// Home: 112, the contact, and the ways to start a walk.
import { useNavigation } from '@react-navigation/native';
import CameraIcon from 'lucide-react-native/icons/camera';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import SettingsIcon from 'lucide-react-native/icons/settings';
import StarIcon from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CallFailureBanner } from '../../components/banners/CallFailureBanner';
import { SetupBanners } from '../../components/banners/SetupBanners';
import { StorageBanners } from '../../components/banners/StorageBanners';
import { CallContactRow } from '../../components/CallContactRow';
import { IconButton } from '../../components/IconButton';
import { NavigationTile } from '../../components/NavigationTile';
import { useContact, useSettings } from '../../hooks/useProfile';
import { useStartWalk } from '../../hooks/useStartWalk';
import { SPACING } from '../../theme/metrics';
import { GpsChip } from './GpsChip';
import { HomeLayout } from './HomeLayout';
import { WalkHomeRow } from './WalkHomeRow';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contact = useContact();
  const { homePlace } = useSettings();
  const { startWalk, isBlocked } = useStartWalk();

  return (
    <HomeLayout
      status={<GpsChip />}
      headerButton={
        <IconButton
          icon={SettingsIcon}
          label={t('home.settings')}
          onPress={() => navigation.navigate('AppSettings')}
        />
      }
    >
      {contact && <CallContactRow contact={contact} />}
      <CallFailureBanner />
      <SetupBanners />
      <StorageBanners />
      <View style={styles.tiles}>
        <NavigationTile
          icon={NavigationIcon}
          title={t('home.takeMeTo')}
          detail={t('home.takeMeToDetail')}
          isDisabled={isBlocked}
          onPress={() => navigation.navigate('DestinationSearch')}
        />
        <NavigationTile
          icon={FootprintsIcon}
          title={t('home.start')}
          detail={t('home.startDetail')}
          isDisabled={isBlocked}
          onPress={() => startWalk(starter => starter.startFreeWalk())}
        />
        <NavigationTile
          icon={StarIcon}
          title={t('routes.title')}
          detail={t('home.routesDetail')}
          onPress={() => navigation.navigate('FavoriteRouteList')}
        />
        <NavigationTile
          icon={CameraIcon}
          title={t('camera.title')}
          detail={t('home.cameraDetail')}
          onPress={() => navigation.navigate('Camera')}
        />
      </View>
      {homePlace && <WalkHomeRow homePlace={homePlace} />}
    </HomeLayout>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
