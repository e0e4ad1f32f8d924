// What the search shows besides rows: a hint, the submit row, progress, or why it found nothing.
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import SearchIcon from 'lucide-react-native/icons/search';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { StateMessage } from '../../components/StateMessage';
import { useServices } from '../../context/ServicesContext';

const BADGE_PROPS = { size: 56, isRound: true };

interface SearchStatusProps {
  hasRows: boolean;
}

export function SearchStatus({ hasRows }: SearchStatusProps) {
  const { t } = useTranslation();
  const { search } = useServices();
  const { status, query } = useStore(search.store);
  const handleSubmit = () => void search.submit();
  const retryAction = { label: t('common.retry'), onPress: handleSubmit };

  switch (status) {
    case 'idle':
      return hasRows ? null : (
        <StateMessage
          picture={<IconBadge icon={MapPinIcon} {...BADGE_PROPS} />}
          title={t('search.idleTitle')}
          message={t('search.idleMessage')}
        />
      );
    case 'unsent':
      return (
        <ListRow
          leading={<IconBadge icon={SearchIcon} />}
          title={t('search.submit', { query: query.trim() })}
          onPress={handleSubmit}
        />
      );
    case 'searching':
      return <StateMessage message={t('search.searching')} />;
    case 'done':
      return hasRows ? null : (
        <StateMessage
          picture={<IconBadge icon={SearchXIcon} tone="neutral" {...BADGE_PROPS} />}
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
      );
    case 'offline':
      return (
        <StateMessage
          picture={<IconBadge icon={WifiOffIcon} tone="warning" {...BADGE_PROPS} />}
          title={t('search.offlineTitle')}
          message={t('search.offlineMessage')}
          action={retryAction}
        />
      );
    case 'busy':
      return (
        <StateMessage
          picture={<IconBadge icon={HourglassIcon} tone="warning" {...BADGE_PROPS} />}
          title={t('search.busyTitle')}
          action={retryAction}
        />
      );
  }
}
