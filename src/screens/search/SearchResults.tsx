// The rows of the search: saved places, then the geocoder's results or its state.
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import type { Place } from '../../domain/records';
import { useSettings } from '../../hooks/useProfile';
import { listSavedPlaces, type SavedPlace } from '../../services/SearchService';
import { PlaceRow } from './PlaceRow';
import { SearchStatus } from './SearchStatus';

interface SearchResultsProps {
  selectedPlace: Place | null;
  onSelect: (place: Place) => void;
}

export function SearchResults({ selectedPlace, onSelect }: SearchResultsProps) {
  const { search, profile } = useServices();
  const { status, savedMatches, results } = useStore(search.store);
  const { homePlace, recentPlaces } = useSettings();
  const isIdle = status === 'idle';
  const savedPlaces = isIdle ? listSavedPlaces(homePlace, recentPlaces) : savedMatches;

  function handleRemove({ place, source }: SavedPlace) {
    if (source === 'home') profile.removeHomePlace();
    else profile.removeRecentPlace(place);
  }

  return (
    <View style={styles.list}>
      {savedPlaces.map(savedPlace => (
        <PlaceRow
          key={savedPlace.place.label}
          {...savedPlace}
          isSelected={savedPlace.place === selectedPlace}
          onPress={() => onSelect(savedPlace.place)}
          onRemove={isIdle ? () => handleRemove(savedPlace) : undefined}
        />
      ))}
      {results.map(place => (
        <PlaceRow
          key={`${place.label} ${place.lat} ${place.lng}`}
          place={place}
          isSelected={place === selectedPlace}
          onPress={() => onSelect(place)}
        />
      ))}
      <SearchStatus hasRows={savedPlaces.length + results.length > 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
});
