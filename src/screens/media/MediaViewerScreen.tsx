// A capture opened from the gallery, to share or delete.
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SchemeStatusBar } from '../../components/SchemeStatusBar';
import { TitleHeader } from '../../components/TitleHeader';
import { AppearanceProvider } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import type { ScreenProps } from '../../navigation/types';
import { MediaPage } from './MediaPage';

export function MediaViewerScreen({ navigation, route }: ScreenProps<'MediaViewer'>) {
  const { record } = route.params;
  const { t } = useTranslation();
  const { media } = useServices();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function handleDelete() {
    await media.deleteItem(record);
    navigation.goBack();
  }

  return (
    <AppearanceProvider scheme="dark">
      <SchemeStatusBar />
      <MediaPage
        record={record}
        header={<TitleHeader title={t(`camera.${record.kind}`)} />}
        secondaryButton={
          <ActionButton
            variant="destructive"
            icon={TrashIcon}
            label={t('common.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        }
        sheet={
          isConfirmingDelete && (
            <ConfirmSheet
              title={t(`media.deleteTitle.${record.kind}`)}
              message={t('media.deleteMessage')}
              confirmLabel={t('common.delete')}
              onConfirm={handleDelete}
              onCancel={() => setIsConfirmingDelete(false)}
            />
          )
        }
      />
    </AppearanceProvider>
  );
}
