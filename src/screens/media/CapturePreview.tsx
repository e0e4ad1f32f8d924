// What she has just captured. It is already in the gallery.
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { EmergencyButton } from '../../components/emergency/EmergencyButton';
import { HeaderBar } from '../../components/HeaderBar';
import type { MediaRecord } from '../../domain/records';
import { useBackPress } from '../../hooks/useBackPress';
import { useIsCovered } from '../../hooks/useOverlay';
import { MediaPage } from './MediaPage';

interface CapturePreviewProps {
  record: MediaRecord;
  onKeep: () => void;
}

export function CapturePreview({ record, onKeep }: CapturePreviewProps) {
  const { t } = useTranslation();
  useBackPress(!useIsCovered(), onKeep);
  const header = (
    <HeaderBar trailing={<EmergencyButton />}>
      <AppText variant="header" role="heading">
        {t('camera.kept')}
      </AppText>
    </HeaderBar>
  );
  return (
    <MediaPage
      record={record}
      header={header}
      secondaryButton={
        <ActionButton variant="secondary" label={t('camera.keep')} onPress={onKeep} />
      }
    />
  );
}
