// Settings: the contact, sensitivity, language, and the pages behind them.
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import HistoryIcon from 'lucide-react-native/icons/history';
import ImagesIcon from 'lucide-react-native/icons/images';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import LockIcon from 'lucide-react-native/icons/lock';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StorageBanners } from '../../components/banners/StorageBanners';
import { ContactRow } from '../../components/ContactRow';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { PillSelector } from '../../components/PillSelector';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SectionLabel } from '../../components/SectionLabel';
import { TitleHeader } from '../../components/TitleHeader';
import { useServices } from '../../context/ServicesContext';
import { settingsSchema } from '../../domain/records';
import { MINUTE_MS, PROGRESS_TIMEOUT_MS, STATIONARY_WINDOW_MS } from '../../domain/thresholds';
import { usePhoneSetup } from '../../hooks/usePhoneSetup';
import { useContact, useSettings } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/types';

export function AppSettingsScreen({ navigation }: ScreenProps<'AppSettings'>) {
  const { t } = useTranslation();
  const { profile } = useServices();
  const { sensitivity, language } = useSettings();
  const contact = useContact();
  const problemCount = usePhoneSetup().problems.length;
  const handleEditContact = () => navigation.navigate('ContactEdit');

  return (
    <ScreenLayout header={<TitleHeader title={t('home.settings')} />}>
      <StorageBanners />
      <SectionLabel title={t('contact.title')} />
      {contact ? (
        <ContactRow contact={contact} onPress={handleEditContact} />
      ) : (
        <ListRow
          variant="card"
          leading={<IconBadge icon={UserPlusIcon} tone="warning" isRound />}
          title={t('contact.addContact')}
          details={[t('setup.item.contact.warning')]}
          onPress={handleEditContact}
        />
      )}

      <SectionLabel title={t('settings.sensitivity')} />
      <PillSelector
        label={t('settings.sensitivity')}
        options={settingsSchema.entries.sensitivity.options}
        value={sensitivity}
        getOptionLabel={option => t(`settings.${option}`)}
        onChange={option => profile.updateSettings({ sensitivity: option })}
      />
      <AppText variant="detail" color="textSecondary">
        {t('settings.sensitivityDetail', {
          stationaryMinutes: STATIONARY_WINDOW_MS[sensitivity] / MINUTE_MS,
          progressMinutes: PROGRESS_TIMEOUT_MS[sensitivity] / MINUTE_MS,
        })}
      </AppText>

      <SectionLabel title={t('settings.language')} />
      <PillSelector
        label={t('settings.language')}
        options={settingsSchema.entries.language.options}
        value={language}
        getOptionLabel={option => t(`settings.${option}`)}
        onChange={option => profile.updateSettings({ language: option })}
      />

      <View>
        <ListRow
          leading={
            <IconBadge icon={ListChecksIcon} tone={problemCount > 0 ? 'warning' : 'accent'} />
          }
          title={t('setup.title')}
          details={[
            problemCount > 0 ? t('setup.problems', { count: problemCount }) : t('setup.ready'),
          ]}
          onPress={() => navigation.navigate('PhoneSetup')}
        />
        <ListRow
          leading={<IconBadge icon={BellRingIcon} />}
          title={t('practice.title')}
          details={[t('settings.practiceDetail')]}
          onPress={() => navigation.navigate('Practice')}
        />
        <ListRow
          leading={<IconBadge icon={HistoryIcon} />}
          title={t('history.title')}
          details={[t('settings.historyDetail')]}
          onPress={() => navigation.navigate('IncidentHistory')}
        />
        <ListRow
          leading={<IconBadge icon={ImagesIcon} />}
          title={t('media.title')}
          details={[t('settings.galleryDetail')]}
          onPress={() => navigation.navigate('MediaGallery')}
        />
        <ListRow
          leading={<IconBadge icon={LockIcon} />}
          title={t('privacy.title')}
          details={[t('settings.privacyDetail')]}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </ScreenLayout>
  );
}
