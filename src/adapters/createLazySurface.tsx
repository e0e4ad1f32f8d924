// Defers loading a surface and its native library from launch to the surface's first render.
import { lazy, Suspense, type ComponentType } from 'react';

export function createLazySurface<Props extends object>(
  loadSurface: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const Surface: ComponentType<Props> = lazy(async () => ({ default: await loadSurface() }));
  return function LazySurface(props: Props) {
    return (
      <Suspense>
        <Surface {...props} />
      </Suspense>
    );
  };
}
