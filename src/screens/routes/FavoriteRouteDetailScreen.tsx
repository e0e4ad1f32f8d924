// One saved route on the map, with Repeat, Rename and Delete.
import PencilIcon from 'lucide-react-native/icons/pencil';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { StartBanners } from '../../components/banners/StartBanners';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { GoBackButton } from '../../components/GoBackButton';
import { HeaderBar } from '../../components/HeaderBar';
import { InlineBanner } from '../../components/InlineBanner';
import { MapLayout } from '../../components/map/MapLayout';
import { RouteMap } from '../../components/map/RouteMap';
import { RouteNameField } from '../../components/RouteNameField';
import { TapGuard } from '../../components/TapGuard';
import { useServices } from '../../context/ServicesContext';
import { formatDate } from '../../helpers/format';
import { useBackPress } from '../../hooks/useBackPress';
import { useLanguage } from '../../hooks/useProfile';
import { useRouteNameForm } from '../../hooks/useRouteNameForm';
import { useStartWalk } from '../../hooks/useStartWalk';
import type { ScreenProps } from '../../navigation/types';
import { describeRouteLength } from './routeText';
import { useRoutePoints } from './useRoutePoints';

export function FavoriteRouteDetailScreen({
  navigation,
  route,
}: ScreenProps<'FavoriteRouteDetail'>) {
  const { summary } = route.params;
  const { t } = useTranslation();
  const { routes } = useServices();
  const language = useLanguage();
  const { points, hasFailed, retry } = useRoutePoints(summary);
  const { startWalk, isBlocked, isAlreadyThere } = useStartWalk();
  const [mode, setMode] = useState<'view' | 'rename' | 'delete'>('view');
  const nameForm = useRouteNameForm(summary.name, async name => {
    navigation.setParams({ summary: await routes.renameRoute(summary, name) });
    setMode('view');
  });
  const handleCancel = () => setMode('view');
  useBackPress(mode === 'rename', handleCancel);

  function handleRenamePress() {
    nameForm.reset();
    setMode('rename');
  }

  async function handleDelete() {
    await routes.deleteRoute(summary);
    navigation.goBack();
  }

  const path = points ?? summary.thumbnailPoints;
  const history = summary.lastUsedAt
    ? t('routes.lastUsed', { date: formatDate(summary.lastUsedAt, language) })
    : t('routes.savedOn', { date: formatDate(summary.createdAt, language) });
  const renameButtons = (
    <ButtonRow>
      <ActionButton variant="secondary" label={t('common.cancel')} onPress={handleCancel} />
      <ActionButton label={t('common.save')} onPress={nameForm.submit} />
    </ButtonRow>
  );
  const repeatButton = (
    <ActionButton
      icon={RepeatIcon}
      label={t('routes.repeat')}
      isDisabled={!points || isBlocked}
      onPress={() => points && startWalk(starter => starter.repeatRoute({ ...summary, points }))}
    />
  );

  // Repeat takes the position of Cancel and Save, and a double tap would start a walk.
  return (
    <TapGuard contentKey={mode === 'rename'}>
      <MapLayout
        renderMap={topInset => (
          <RouteMap
            path={path}
            destination={path[path.length - 1]}
            focusPoints={path}
            topInset={topInset}
          />
        )}
        header={<HeaderBar leading={<GoBackButton variant="floating" />} />}
        footer={mode === 'rename' ? renameButtons : repeatButton}
        sheet={
          mode === 'delete' && (
            <ConfirmSheet
              title={t('routes.deleteTitle')}
              message={t('routes.deleteMessage', { name: summary.name })}
              confirmLabel={t('common.delete')}
              onConfirm={handleDelete}
              onCancel={handleCancel}
            />
          )
        }
      >
        {mode === 'rename' ? (
          <>
            <RouteNameField {...nameForm.fieldProps} />
            {nameForm.hasSaveFailed && (
              <InlineBanner tone="danger" message={t('storage.saveFailed')} />
            )}
          </>
        ) : (
          <>
            <View>
              <AppText variant="sheetTitle" role="heading">
                {summary.name}
              </AppText>
              <AppText>{describeRouteLength(t, summary, language)}</AppText>
              <AppText variant="detail" color="textSecondary">
                {history}
              </AppText>
            </View>
            {hasFailed && (
              <InlineBanner
                message={t('routes.readFailed')}
                action={{ label: t('common.retry'), onPress: retry }}
              />
            )}
            <StartBanners isAlreadyThere={isAlreadyThere} />
            <ButtonRow>
              <ActionButton
                variant="secondary"
                size="compact"
                icon={PencilIcon}
                label={t('routes.rename')}
                onPress={handleRenamePress}
              />
              <ActionButton
                variant="destructive"
                size="compact"
                icon={TrashIcon}
                label={t('common.delete')}
                onPress={() => setMode('delete')}
              />
            </ButtonRow>
          </>
        )}
      </MapLayout>
    </TapGuard>
  );
}
