// The walk in progress. Its parts select from the walk themselves, so a tick never renders the map.
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmergencyButton } from '../../components/emergency/EmergencyButton';
import { HeaderBar } from '../../components/HeaderBar';
import { MapLayout } from '../../components/map/MapLayout';
import { useServices } from '../../context/ServicesContext';
import { useBackPress } from '../../hooks/useBackPress';
import { useIsCovered } from '../../hooks/useOverlay';
import { PauseSheet } from './PauseSheet';
import { ProtectionCard } from './ProtectionCard';
import { WalkActions } from './WalkActions';
import { WalkBanners } from './WalkBanners';
import { WalkMap } from './WalkMap';
import { WalkReadouts } from './WalkReadouts';

export function ActiveWalkScreen() {
  const { t } = useTranslation();
  const { monitor } = useServices();
  const [openSheet, setOpenSheet] = useState<'pause' | 'finish' | null>(null);
  const isFocused = useIsFocused();
  const isCovered = useIsCovered();
  // Back would leave the app and hide the walk, so it asks instead.
  useBackPress(isFocused && !isCovered && !openSheet, () => setOpenSheet('finish'));

  const handleFinish = () => monitor.dispatch({ type: 'finish_requested' });
  const handleCloseSheet = () => setOpenSheet(null);
  const sheets = {
    pause: <PauseSheet onClose={handleCloseSheet} />,
    finish: (
      <ConfirmSheet
        title={t('walk.finishTitle')}
        message={t('walk.finishMessage')}
        confirmLabel={t('walk.finish')}
        cancelLabel={t('walk.keepWalking')}
        onConfirm={handleFinish}
        onCancel={handleCloseSheet}
      />
    ),
  };

  return (
    <MapLayout
      renderMap={topInset => <WalkMap topInset={topInset} />}
      header={
        <HeaderBar trailing={<EmergencyButton />}>
          <ProtectionCard />
        </HeaderBar>
      }
      banners={<WalkBanners />}
      footer={<ActionButton label={t('walk.finish')} onPress={handleFinish} />}
      sheet={openSheet && sheets[openSheet]}
    >
      <WalkReadouts />
      <WalkActions onPausePress={() => setOpenSheet('pause')} />
    </MapLayout>
  );
}
