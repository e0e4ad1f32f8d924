// Take me to: find a place, adjust its pin and start.
import CheckIcon from 'lucide-react-native/icons/check';
import HouseIcon from 'lucide-react-native/icons/house';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { StartBanners } from '../../components/banners/StartBanners';
import { ButtonRow } from '../../components/ButtonRow';
import { GoBackButton } from '../../components/GoBackButton';
import { HeaderBar } from '../../components/HeaderBar';
import { MapLayout } from '../../components/map/MapLayout';
import { SearchField } from '../../components/SearchField';
import { useServices } from '../../context/ServicesContext';
import type { Place } from '../../domain/records';
import { useSettings } from '../../hooks/useProfile';
import { useStartWalk } from '../../hooks/useStartWalk';
import { useWindowTraits } from '../../hooks/useWindowTraits';
import { PlaceRow } from './PlaceRow';
import { PreviewMap, type Selection } from './PreviewMap';
import { SearchResults } from './SearchResults';

export function DestinationSearchScreen() {
  const { t } = useTranslation();
  const { search, profile } = useServices();
  const query = useStore(search.store, state => state.query);
  const { homePlace } = useSettings();
  const { startWalk, isBlocked, isAlreadyThere, clearResult } = useStartWalk();
  const [selection, setSelection] = useState<Selection | null>(null);
  const { hasLargeText, isShort } = useWindowTraits();
  const destination = selection?.destination;
  // On a short screen the list gives way to the map, so that she can reach the pin.
  const isCollapsed = isShort && selection !== null;

  useEffect(() => {
    search.open();
    return () => search.close();
  }, [search]);

  function changeSelection(nextSelection: Selection | null) {
    setSelection(nextSelection);
    clearResult();
  }

  function handleQueryChange(text: string) {
    search.setQuery(text);
    changeSelection(null);
  }

  function handleSelect(place: Place) {
    Keyboard.dismiss();
    changeSelection({ place, destination: place });
  }

  const isHome = destination !== undefined && destination === homePlace;
  const notes = (
    <>
      <StartBanners isAlreadyThere={isAlreadyThere} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {destination && `${t('search.dragHint')}\n`}
        {t('search.attribution')}
      </AppText>
    </>
  );
  const footer = (
    <>
      {!hasLargeText && notes}
      <ButtonRow>
        {destination && (
          <ActionButton
            variant="secondary"
            icon={isHome ? CheckIcon : HouseIcon}
            label={t(isHome ? 'search.homeSaved' : 'search.setHome')}
            isDisabled={isHome}
            onPress={() => profile.updateSettings({ homePlace: destination })}
          />
        )}
        <ActionButton
          icon={NavigationIcon}
          label={t('home.start')}
          isDisabled={!destination || isBlocked}
          onPress={() => destination && startWalk(starter => starter.startWalkTo(destination))}
        />
      </ButtonRow>
    </>
  );
  return (
    <MapLayout
      renderMap={topInset => (
        <PreviewMap selection={selection} onSelectionChange={changeSelection} topInset={topInset} />
      )}
      header={<HeaderBar leading={<GoBackButton variant="floating" />} />}
      panelHeader={
        <SearchField
          value={query}
          onChangeText={handleQueryChange}
          onSubmit={() => search.submit()}
        />
      }
      isPanelTall={!isCollapsed}
      footer={footer}
    >
      {isCollapsed ? (
        <PlaceRow place={selection.place} isSelected onPress={() => changeSelection(null)} />
      ) : (
        <SearchResults selectedPlace={selection?.place ?? null} onSelect={handleSelect} />
      )}
      {hasLargeText && notes}
    </MapLayout>
  );
}
