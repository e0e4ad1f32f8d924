// The ended walk, to save as a favourite or discard.
import CheckIcon from 'lucide-react-native/icons/check';
import FlagIcon from 'lucide-react-native/icons/flag';
import StarIcon from 'lucide-react-native/icons/star';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { EmergencyButton } from '../../components/emergency/EmergencyButton';
import { HeaderBar } from '../../components/HeaderBar';
import { IconBadge } from '../../components/IconBadge';
import { InlineBanner } from '../../components/InlineBanner';
import { MapLayout } from '../../components/map/MapLayout';
import { RouteMap } from '../../components/map/RouteMap';
import { MetricRow, MetricTile } from '../../components/MetricTile';
import { RouteNameField } from '../../components/RouteNameField';
import { useServices } from '../../context/ServicesContext';
import { canSavePath } from '../../domain/favoriteRoute';
import { getDestinationTitle } from '../../domain/place';
import { MAX_ROUTE_NAME_LENGTH } from '../../domain/thresholds';
import { getCompletePoints } from '../../domain/walkedPath';
import { getElapsedMs, type Ending, type WalkState } from '../../domain/walkState';
import {
  formatDate,
  formatDistance,
  formatRoundedDuration,
  formatTimeOfDay,
} from '../../helpers/format';
import { useLanguage } from '../../hooks/useProfile';
import { useRouteNameForm } from '../../hooks/useRouteNameForm';
import { useWindowTraits } from '../../hooks/useWindowTraits';
import { SPACING } from '../../theme/metrics';

const BADGES = {
  arrival: { icon: CheckIcon, tone: 'success' },
  finish: { icon: FlagIcon, tone: 'accent' },
  interruption: { icon: TriangleAlertIcon, tone: 'warning' },
} as const;

interface WalkSummaryScreenProps {
  walk: WalkState;
  ending: Ending;
}

export function WalkSummaryScreen({ walk, ending }: WalkSummaryScreenProps) {
  const { t } = useTranslation();
  const { monitor, routes } = useServices();
  const language = useLanguage();
  const { path } = walk.track;
  const points = useMemo(() => getCompletePoints(path), [path]);

  const placeName = getDestinationTitle(walk);
  const suggestedName =
    placeName ?? t('summary.defaultName', { date: formatDate(walk.startedAtWallMs, language) });
  const nameForm = useRouteNameForm(
    Array.from(suggestedName).slice(0, MAX_ROUTE_NAME_LENGTH).join(''),
    name => routes.saveCurrentWalk(name),
  );

  const time = formatTimeOfDay(ending.endedAtWallMs);
  const subtitle =
    ending.cause === 'interruption'
      ? t('summary.interrupted', { time })
      : `${placeName ?? t('walk.freeWalk')} · ${time}`;
  const checkInCount = walk.lastCheckIn?.number ?? 0;
  const canSave = canSavePath(path);
  // Rounding up would show the minimum distance beside the message that the walk is under it.
  const shownDistanceM = canSave ? path.distanceM : Math.floor(path.distanceM / 10) * 10;
  const handleDiscard = () => monitor.closeSummary('discarded');

  // The footer stays above the keyboard, and with large text has room for Save alone.
  const { hasLargeText } = useWindowTraits();
  const nameField = <RouteNameField {...nameForm.fieldProps} />;
  const discardButton = (
    <ActionButton variant="secondary" label={t('common.discard')} onPress={handleDiscard} />
  );
  const footer = canSave ? (
    <>
      {!hasLargeText && nameField}
      {nameForm.hasSaveFailed && <InlineBanner tone="danger" message={t('storage.saveFailed')} />}
      <ButtonRow>
        {!hasLargeText && discardButton}
        <ActionButton icon={StarIcon} label={t('summary.save')} onPress={nameForm.submit} />
      </ButtonRow>
    </>
  ) : (
    <ActionButton label={t('summary.done')} onPress={handleDiscard} />
  );
  return (
    <MapLayout
      renderMap={topInset => (
        <RouteMap
          path={points}
          destination={path.lastPoint}
          focusPoints={points}
          topInset={topInset}
        />
      )}
      header={<HeaderBar trailing={<EmergencyButton />} />}
      footer={footer}
    >
      <View style={styles.heading}>
        {!hasLargeText && <IconBadge {...BADGES[ending.cause]} size={48} isRound />}
        <View style={styles.headingText}>
          <AppText variant="sheetTitle" role="heading">
            {t(`summary.title.${ending.cause}`)}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
      </View>
      {canSave && hasLargeText && nameField}
      <MetricRow>
        <MetricTile
          value={formatDistance(shownDistanceM, language)}
          label={t('summary.distance')}
        />
        <MetricTile
          value={formatRoundedDuration(getElapsedMs(walk))}
          label={t('summary.duration')}
        />
        <MetricTile
          value={String(checkInCount)}
          label={t('summary.checkIns', { count: checkInCount })}
        />
      </MetricRow>
      {canSave && hasLargeText && discardButton}
      {!canSave && <InlineBanner tone="neutral" message={t('summary.tooShort')} />}
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.xs,
  },
  headingText: { flex: 1 },
});
