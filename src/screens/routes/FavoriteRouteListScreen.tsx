// Her saved routes, newest first.
import StarIcon from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { RouteThumbnail } from '../../components/map/RouteThumbnail';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StateMessage } from '../../components/StateMessage';
import { StoredList } from '../../components/StoredList';
import { TitleHeader } from '../../components/TitleHeader';
import { useServices } from '../../context/ServicesContext';
import { formatDate } from '../../helpers/format';
import { useLanguage } from '../../hooks/useProfile';
import { useStartWalk } from '../../hooks/useStartWalk';
import type { ScreenProps } from '../../navigation/types';
import { describeRouteLength } from './routeText';

export function FavoriteRouteListScreen({ navigation }: ScreenProps<'FavoriteRouteList'>) {
  const { t } = useTranslation();
  const { routes } = useServices();
  const language = useLanguage();
  const { startWalk, isBlocked } = useStartWalk();
  const startAction = {
    label: t('routes.startWalk'),
    onPress: () => startWalk(starter => starter.startFreeWalk()),
  };

  return (
    <ScreenLayout header={<TitleHeader title={t('routes.title')} />} isScrollable={false}>
      <StoredList
        list={routes.list}
        emptyState={
          <StateMessage
            picture={<Illustration icon={StarIcon} />}
            title={t('routes.emptyTitle')}
            message={t('routes.emptyMessage')}
            action={isBlocked ? undefined : startAction}
          />
        }
        renderItem={summary => (
          <ListRow
            variant="card"
            leading={<RouteThumbnail points={summary.thumbnailPoints} />}
            title={summary.name}
            details={[
              describeRouteLength(t, summary, language),
              formatDate(summary.createdAt, language),
            ]}
            onPress={() => navigation.navigate('FavoriteRouteDetail', { summary })}
          />
        )}
      />
    </ScreenLayout>
  );
}
