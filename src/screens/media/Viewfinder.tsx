// The live camera with its controls.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import ImagesIcon from 'lucide-react-native/icons/images';
import SwitchCameraIcon from 'lucide-react-native/icons/switch-camera';
import XIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmergencyButton } from '../../components/emergency/EmergencyButton';
import { HeaderBar } from '../../components/HeaderBar';
import { IconButton } from '../../components/IconButton';
import { InlineBanner } from '../../components/InlineBanner';
import { PillSelector } from '../../components/PillSelector';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useServices } from '../../context/ServicesContext';
import type { MediaKind, MediaRecord } from '../../domain/records';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import { useIsCovered } from '../../hooks/useOverlay';
import type { CameraStatus } from '../../ports/CameraSurface';
import { SPACING } from '../../theme/metrics';
import { CameraStatusMessage, PermissionMessage } from './CameraMessages';
import { MediaFrame } from './MediaFrame';
import { RecordingTimer } from './RecordingTimer';
import { ShutterButton } from './ShutterButton';
import { useCapture } from './useCapture';
import { useMissingPermission } from './useMissingPermission';

const MODES = ['photo', 'video'] as const;

interface ViewfinderProps {
  mode: MediaKind;
  facing: 'back' | 'front';
  onModeChange: (mode: MediaKind) => void;
  onFlip: () => void;
  onCapture: (record: MediaRecord) => void;
}

export function Viewfinder({ mode, facing, onModeChange, onFlip, onCapture }: ViewfinderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { surfaces } = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isCovered = useIsCovered();
  const missingPermission = useMissingPermission(mode);
  const { cameraRef, recordingStartedAtMs, isCapturing, failure, handleShutterPress } = useCapture(
    mode,
    onCapture,
  );
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [attemptNumber, setAttemptNumber] = useState(1);

  function handleRetry() {
    setStatus('starting');
    setAttemptNumber(attemptNumber + 1);
  }

  const isReady = status === 'ready' && !missingPermission;
  const header = (
    <HeaderBar
      leading={<IconButton icon={XIcon} label={t('common.close')} onPress={navigation.goBack} />}
      trailing={<EmergencyButton />}
    >
      {recordingStartedAtMs !== null && <RecordingTimer startedAtMs={recordingStartedAtMs} />}
    </HeaderBar>
  );
  const footer = (
    <>
      {failure && <InlineBanner tone="danger" message={t(`media.failure.${failure}`)} />}
      <View style={styles.modes}>
        <PillSelector
          label={t('camera.mode')}
          options={MODES}
          value={mode}
          getOptionLabel={option => t(`camera.${option}`)}
          onChange={onModeChange}
          isDisabled={isCapturing}
        />
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={ImagesIcon}
          label={t('media.title')}
          isDisabled={isCapturing}
          onPress={() => navigation.navigate('MediaGallery')}
        />
        <ShutterButton
          mode={mode}
          recordingStartedAtMs={recordingStartedAtMs}
          isDisabled={!isReady && !isCapturing}
          onPress={handleShutterPress}
        />
        <IconButton
          icon={SwitchCameraIcon}
          label={t('camera.flip')}
          isDisabled={isCapturing}
          onPress={onFlip}
        />
      </View>
    </>
  );
  const message = missingPermission ? (
    <PermissionMessage permission={missingPermission} />
  ) : (
    <CameraStatusMessage status={status} onRetry={handleRetry} />
  );

  return (
    <ScreenLayout header={header} footer={footer} isScrollable={false}>
      <MediaFrame message={isReady ? null : message}>
        {!missingPermission && (
          <surfaces.CameraSurface
            key={attemptNumber}
            ref={cameraRef}
            mode={mode}
            facing={facing}
            isActive={isCapturing || (isFocused && isInForeground && !isCovered)}
            onStatusChange={setStatus}
          />
        )}
      </MediaFrame>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  modes: { alignSelf: 'center', width: '70%', marginTop: SPACING.xs },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    marginTop: SPACING.xs,
  },
});
