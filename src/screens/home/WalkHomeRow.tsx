// Starts a walk to her saved home in one tap.
import HouseIcon from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { AlreadyThereBanner } from '../../components/banners/AlreadyThereBanner';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { getDistanceM } from '../../domain/geometry';
import { splitPlaceLabel } from '../../domain/place';
import { isAlreadyAtDestination } from '../../domain/progress';
import type { Place } from '../../domain/records';
import { formatDistance } from '../../helpers/format';
import { useLastFix } from '../../hooks/useLastFix';
import { useLanguage } from '../../hooks/useProfile';
import { useStartWalk } from '../../hooks/useStartWalk';

interface WalkHomeRowProps {
  homePlace: Place;
}

export function WalkHomeRow({ homePlace }: WalkHomeRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const lastFix = useLastFix();
  const { startWalk, isBlocked, isAlreadyThere, clearResult } = useStartWalk();
  // Home stays mounted for days, so the row replaces the banner once she has left.
  const isAtHome =
    lastFix && isAlreadyAtDestination({ destination: homePlace, guide: null }, lastFix);
  if (isAlreadyThere && isAtHome) return <AlreadyThereBanner onDismiss={clearResult} />;

  const detail = lastFix
    ? t('home.homeDistance', {
        distance: formatDistance(getDistanceM(lastFix, homePlace), language),
      })
    : splitPlaceLabel(homePlace.label).title;
  return (
    <ListRow
      variant="card"
      leading={<IconBadge icon={HouseIcon} />}
      title={t('home.walkHome')}
      details={[detail]}
      isDisabled={isBlocked}
      onPress={() => startWalk(starter => starter.startWalkTo(homePlace))}
    />
  );
}
