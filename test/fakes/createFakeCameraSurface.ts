// A CameraSurface that hands out a FakeCamera and reports its status.
import { useEffect, useImperativeHandle, type ReactNode } from 'react';
import type { CameraSurfaceProps } from '../../src/ports/CameraSurface';
import type { FakeCamera } from './FakeCamera';

export function createFakeCameraSurface(camera: FakeCamera, picture: ReactNode = null) {
  return function FakeCameraSurface({ ref, facing, onStatusChange }: CameraSurfaceProps) {
    useImperativeHandle(ref, () => camera);
    useEffect(() => onStatusChange(camera.status), [facing, onStatusChange]);
    return picture;
  };
}
