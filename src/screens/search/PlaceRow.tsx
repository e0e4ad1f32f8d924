// A place that she can pick, with its distance.
import HistoryIcon from 'lucide-react-native/icons/history';
import HouseIcon from 'lucide-react-native/icons/house';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import StarIcon from 'lucide-react-native/icons/star';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../context/ServicesContext';
import { getDistanceM } from '../../domain/geometry';
import { splitPlaceLabel } from '../../domain/place';
import type { Place } from '../../domain/records';
import { formatDistance } from '../../helpers/format';
import { useLanguage } from '../../hooks/useProfile';
import type { SavedPlace } from '../../services/SearchService';

const SOURCE_ICONS = { home: HouseIcon, recent: HistoryIcon, favorite: StarIcon };

interface PlaceRowProps {
  place: Place;
  /** Absent for a search result. */
  source?: SavedPlace['source'];
  isSelected: boolean;
  onPress: () => void;
  onRemove?: () => void;
}

export function PlaceRow({ place, source, isSelected, onPress, onRemove }: PlaceRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const distance = useStore(useServices().location.store, ({ lastFix }) =>
    lastFix ? formatDistance(getDistanceM(lastFix, place), language) : '',
  );
  const { title, locality } = splitPlaceLabel(place.label);
  const description = source ? t(`search.source.${source}`) : locality;

  return (
    <ListRow
      variant={isSelected ? 'selected' : 'hairline'}
      leading={<IconBadge icon={source ? SOURCE_ICONS[source] : MapPinIcon} />}
      title={title}
      details={[onRemove && distance ? `${description} · ${distance}` : description]}
      value={onRemove ? undefined : distance}
      accessory={
        onRemove && (
          <IconButton
            icon={XIcon}
            label={t('search.remove', { name: title })}
            variant="plain"
            color="textSecondary"
            onPress={onRemove}
          />
        )
      }
      onPress={onPress}
    />
  );
}
