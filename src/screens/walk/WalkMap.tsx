// The map of the walk in progress: it frames her with the guide or the destination.
import { useMemo } from 'react';
import { RouteMap } from '../../components/map/RouteMap';
import { getCompletePoints } from '../../domain/walkedPath';
import { useWalk } from '../../hooks/useWalk';

interface WalkMapProps {
  topInset: number;
}

export function WalkMap({ topInset }: WalkMapProps) {
  const walkedPath = useWalk(walk => walk.track.path);
  const position = useWalk(walk => walk.track.displayFix ?? walk.track.path.lastPoint);
  const destination = useWalk(walk => walk.destination);
  const guide = useWalk(walk => walk.guide?.points) ?? undefined;

  const path = useMemo(() => (walkedPath ? getCompletePoints(walkedPath) : []), [walkedPath]);
  const focusPoints = useMemo(
    () => [position, destination, ...(guide ?? [])].filter(point => point !== null),
    [position, destination, guide],
  );
  return (
    <RouteMap
      path={path}
      guide={guide}
      position={position}
      destination={destination}
      focusPoints={focusPoints}
      topInset={topInset}
    />
  );
}
