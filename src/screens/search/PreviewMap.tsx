// The map of the search: her position, or the picked place with a pin that she can move.
import { useMemo } from 'react';
import { RouteMap } from '../../components/map/RouteMap';
import type { GeoPoint, Place } from '../../domain/records';
import { useLastFix } from '../../hooks/useLastFix';

export interface Selection {
  /** The row that she picked. */
  place: Place;
  /** The same place at the pin, which she may have moved. */
  destination: Place;
}

interface PreviewMapProps {
  selection: Selection | null;
  onSelectionChange: (selection: Selection) => void;
  topInset: number;
}

export function PreviewMap({ selection, onSelectionChange, topInset }: PreviewMapProps) {
  const lastFix = useLastFix();
  // The view stays on the picked place, so that it does not move under a dragged pin.
  const focusPoint = selection?.place ?? lastFix;
  const focusPoints = useMemo(() => (focusPoint ? [focusPoint] : []), [focusPoint]);

  function handleDestinationMove({ lat, lng }: GeoPoint) {
    if (selection)
      onSelectionChange({ ...selection, destination: { ...selection.place, lat, lng } });
  }

  return (
    <RouteMap
      position={lastFix}
      destination={selection?.destination}
      onDestinationMove={selection ? handleDestinationMove : undefined}
      focusPoints={focusPoints}
      focusKey={selection?.place}
      topInset={topInset}
    />
  );
}
