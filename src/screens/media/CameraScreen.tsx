// The evidence camera, and the preview of what it has just captured.
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { SchemeStatusBar } from '../../components/SchemeStatusBar';
import { AppearanceProvider } from '../../context/AppearanceContext';
import type { MediaKind, MediaRecord } from '../../domain/records';
import { CapturePreview } from './CapturePreview';
import { Viewfinder } from './Viewfinder';

export function CameraScreen() {
  const isFocused = useIsFocused();
  const [mode, setMode] = useState<MediaKind>('photo');
  const [facing, setFacing] = useState<'back' | 'front'>('back');
  const [capture, setCapture] = useState<MediaRecord | null>(null);

  return (
    <AppearanceProvider scheme="dark">
      {isFocused && <SchemeStatusBar />}
      {capture ? (
        <CapturePreview record={capture} onKeep={() => setCapture(null)} />
      ) : (
        <Viewfinder
          mode={mode}
          facing={facing}
          onModeChange={setMode}
          onFlip={() => setFacing(facing === 'back' ? 'front' : 'back')}
          onCapture={setCapture}
        />
      )}
    </AppearanceProvider>
  );
}
