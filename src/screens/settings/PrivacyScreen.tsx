// What leaves the phone, the search server, and "Delete all my data".
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import LockIcon from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import SearchIcon from 'lucide-react-native/icons/search';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { StorageBanners } from '../../components/banners/StorageBanners';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconBadge } from '../../components/IconBadge';
import { InlineBanner } from '../../components/InlineBanner';
import { ListRow } from '../../components/ListRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TextField } from '../../components/TextField';
import { TitleHeader } from '../../components/TitleHeader';
import { useServices } from '../../context/ServicesContext';
import { useHasWalk } from '../../hooks/useWalk';
import { SPACING } from '../../theme/metrics';
import { useSearchServerForm } from './useSearchServerForm';

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { privacy, defaultGeocoderUrl } = useServices();
  const serverForm = useSearchServerForm();
  const hasWalk = useHasWalk();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const sheet = isConfirmingDelete && (
    <ConfirmSheet
      title={t('privacy.deleteTitle')}
      message={t('privacy.deleteMessage')}
      confirmLabel={t('privacy.deleteConfirm')}
      onConfirm={() => privacy.deleteAllData()}
      onCancel={() => setIsConfirmingDelete(false)}
    />
  );
  const footer = serverForm.status === 'edited' && (
    <ActionButton label={t('privacy.saveServer')} onPress={serverForm.submit} />
  );
  return (
    <ScreenLayout header={<TitleHeader title={t('privacy.title')} />} footer={footer} sheet={sheet}>
      <View>
        <ListRow
          leading={<IconBadge icon={LockIcon} tone="success" />}
          title={t('privacy.localTitle')}
          details={[t('privacy.localDetail')]}
        />
        <ListRow
          leading={<IconBadge icon={MapIcon} />}
          title={t('privacy.mapTitle')}
          details={[t('privacy.mapDetail')]}
        />
        <ListRow
          leading={<IconBadge icon={SearchIcon} />}
          title={t('privacy.searchTitle')}
          details={[t('privacy.searchDetail')]}
        />
      </View>
      <TextField
        label={t('privacy.server')}
        value={serverForm.text}
        onChangeText={serverForm.changeText}
        onSubmitEditing={serverForm.submit}
        placeholder={defaultGeocoderUrl}
        hint={t('privacy.serverHint')}
        error={serverForm.error ? t(`privacy.serverError.${serverForm.error}`) : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        inputMode="url"
      />
      {serverForm.status === 'saved' && (
        <InlineBanner tone="success" icon={CircleCheckIcon} message={t('privacy.serverSaved')} />
      )}
      <StorageBanners />
      <View style={styles.deletion}>
        {hasWalk && <InlineBanner tone="neutral" message={t('settings.duringWalk')} />}
        <ActionButton
          variant="destructive"
          icon={TrashIcon}
          label={t('privacy.deleteAll')}
          isDisabled={hasWalk}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  deletion: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm, marginTop: SPACING.md },
});
