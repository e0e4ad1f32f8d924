// The grid of her captures, newest first.
import CameraIcon from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { Illustration } from '../../components/Illustration';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StateMessage } from '../../components/StateMessage';
import { StoredList } from '../../components/StoredList';
import { TitleHeader } from '../../components/TitleHeader';
import { useServices } from '../../context/ServicesContext';
import { useWindowTraits } from '../../hooks/useWindowTraits';
import type { ScreenProps } from '../../navigation/types';
import { MediaCard } from './MediaCard';

export function MediaGalleryScreen({ navigation }: ScreenProps<'MediaGallery'>) {
  const { t } = useTranslation();
  const { media } = useServices();
  const { hasLargeText } = useWindowTraits();
  // The camera replaces this screen, or is returned to, so the grid is read anew after a capture.
  const cameraAction = { label: t('media.openCamera'), onPress: () => navigation.popTo('Camera') };

  return (
    <ScreenLayout header={<TitleHeader title={t('media.title')} />} isScrollable={false}>
      <StoredList
        list={media.list}
        columnCount={hasLargeText ? 1 : 2}
        emptyState={
          <StateMessage
            picture={<Illustration icon={CameraIcon} />}
            title={t('media.emptyTitle')}
            message={t('media.emptyMessage')}
            action={cameraAction}
          />
        }
        renderItem={record => (
          <MediaCard
            record={record}
            onPress={() => navigation.navigate('MediaViewer', { record })}
          />
        )}
      />
    </ScreenLayout>
  );
}
