// The walk's figures: the distance left or walked, and the time.
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MetricRow, MetricTile } from '../../components/MetricTile';
import { isLoop } from '../../domain/guide';
import { getDestinationTitle } from '../../domain/place';
import { getRemainingDistanceM } from '../../domain/progress';
import { getElapsedMs, type WalkState } from '../../domain/walkState';
import {
  formatDistance,
  formatDistanceParts,
  formatElapsedTime,
  formatTimeOfDay,
} from '../../helpers/format';
import { useLanguage } from '../../hooks/useProfile';
import { useWalk } from '../../hooks/useWalk';
import { SPACING } from '../../theme/metrics';

const UNKNOWN_DISTANCE = { value: '–', unit: '' };

function getMainReadout(t: TFunction, walk: WalkState) {
  const { destination, guide } = walk;
  if (!destination) {
    return {
      title: t('walk.freeWalk'),
      distanceM: walk.track.path.distanceM,
      note: t('walk.walkedSoFar'),
    };
  }
  return {
    title: t(guide ? 'walk.repeating' : 'walk.toDestination', { name: getDestinationTitle(walk) }),
    distanceM: getRemainingDistanceM(walk),
    note: t(isLoop(guide) ? 'walk.leftOnRoute' : 'walk.straightLine'),
  };
}

export function WalkReadouts() {
  const { t } = useTranslation();
  const language = useLanguage();
  const walk = useWalk(state => state);
  if (!walk) return null;

  const { title, distanceM, note } = getMainReadout(t, walk);
  const { value, unit } =
    distanceM === null ? UNKNOWN_DISTANCE : formatDistanceParts(distanceM, language);
  return (
    <>
      <View accessible>
        <AppText variant="detail" color="textSecondary" numberOfLines={2}>
          {title}
        </AppText>
        <View style={styles.readout}>
          <AppText variant="readout">{value}</AppText>
          <AppText variant="metric">{unit}</AppText>
          <AppText variant="detail" color="textSecondary">
            {note}
          </AppText>
        </View>
      </View>
      <MetricRow>
        <MetricTile value={formatElapsedTime(getElapsedMs(walk))} label={t('walk.time')} />
        {walk.destination ? (
          <MetricTile
            value={formatDistance(walk.track.path.distanceM, language)}
            label={t('walk.walked')}
          />
        ) : (
          <MetricTile value={formatTimeOfDay(walk.startedAtWallMs)} label={t('walk.startedAt')} />
        )}
      </MetricRow>
    </>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
});
