import { fireEvent, screen } from '@testing-library/react-native';
import { createPlace, createPoint } from '../builders';
import {
  enterText,
  getButton,
  getHeading,
  getMapProps,
  launchApp,
  pressButton,
  queryButton,
  runAndRender,
} from '../renderApp';

const FIELD_LABEL = 'Address or place';
const PLAZA = createPlace('Plaza Mayor, Centro, Madrid', 800);
const PLAZA_ROW_NAME = 'Plaza Mayor';

async function openSearch(geocoderSettings = {}) {
  const phone = await launchApp();
  Object.assign(phone.ports.geocoder, { places: [PLAZA] }, geocoderSettings);
  await runAndRender(() => phone.standStill(1));
  await pressButton('Take me to');
  return phone;
}

function searchFor(phone, query) {
  enterText(FIELD_LABEL, query);
  return runAndRender(() => phone.wait(0.4));
}

async function selectPlaza(geocoderSettings) {
  const phone = await openSearch(geocoderSettings);
  await searchFor(phone, 'Plaza');
  await pressButton(PLAZA_ROW_NAME);
  return phone;
}

describe('the search', () => {
  it('is idle, with Start disabled, under 3 characters', async () => {
    const phone = await openSearch();

    await searchFor(phone, 'Pl');

    expect(getHeading('Where are you going?')).toBeOnTheScreen();
    expect(getButton('Start')).toBeDisabled();
  });

  it('lists results with their distance and the attribution', async () => {
    const phone = await openSearch();

    await searchFor(phone, 'Plaza');

    expect(getButton(PLAZA_ROW_NAME)).toHaveTextContent(/Centro, Madrid800 m$/);
    expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
  });

  it('shows progress until a slow reply arrives', async () => {
    const phone = await openSearch({ mode: 'slow' });

    await searchFor(phone, 'Plaza');
    expect(screen.getByText('Searching…')).toBeOnTheScreen();

    await runAndRender(() => phone.wait(4));
    expect(getButton(PLAZA_ROW_NAME)).toBeOnTheScreen();
  });

  it.each([
    ['empty', 'No places found'],
    ['failing', 'Search needs a connection'],
    ['busy', 'Search is busy. Try again in a moment.'],
  ])('reports a geocoder that is %s as "%s"', async (mode, title) => {
    const phone = await openSearch({ mode });

    await searchFor(phone, 'Plaza');

    expect(getHeading(title)).toBeOnTheScreen();
  });

  it('finds the place on "Try again" once the connection is back', async () => {
    const phone = await openSearch();
    phone.ports.network.isConnected = false;
    await searchFor(phone, 'Plaza');
    expect(getHeading('Search needs a connection')).toBeOnTheScreen();

    phone.ports.network.isConnected = true;
    await pressButton('Try again');

    expect(getButton(PLAZA_ROW_NAME)).toBeOnTheScreen();
  });

  it.each([
    ['the "Search for" row', () => pressButton('Search for “Plaza”')],
    [
      "the keyboard's Search key",
      () => runAndRender(() => fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing')),
    ],
  ])('waits for %s on a server without typeahead', async (_, submitQuery) => {
    const phone = await openSearch({ supportsTypeahead: false });
    await searchFor(phone, 'Plaza');
    expect(queryButton(PLAZA_ROW_NAME)).toBeNull();

    await submitQuery();

    expect(getButton(PLAZA_ROW_NAME)).toBeOnTheScreen();
  });
});

describe('a picked place', () => {
  it('is selected and pinned, and enables Start', async () => {
    await selectPlaza();

    expect(getButton(PLAZA_ROW_NAME)).toBeSelected();
    expect(getMapProps().destination).toEqual(PLAZA);
    expect(getButton('Start')).toBeEnabled();
  });

  it('is dropped when the search is cleared', async () => {
    await selectPlaza();

    await pressButton('Clear search');

    expect(getButton('Start')).toBeDisabled();
  });

  it('starts the walk to the moved pin', async () => {
    const phone = await selectPlaza();
    const doorPoint = createPoint(820, 40);

    await runAndRender(() => getMapProps().onDestinationMove(doorPoint));
    await pressButton('Start');

    expect(screen.getByText('To Plaza Mayor')).toBeOnTheScreen();
    expect(phone.getWalk().destination).toEqual({ ...PLAZA, ...doorPoint });
  });

  it('starts no walk when she is already there', async () => {
    const phone = await selectPlaza({ places: [createPlace(PLAZA.label, 20)] });

    await pressButton('Start');

    expect(screen.getByText("You're already there")).toBeOnTheScreen();
    expect(phone.getPhase()).toBeNull();
  });
});

describe('home', () => {
  async function saveHome() {
    const phone = await selectPlaza();
    await pressButton('Save as home');
    expect(getButton('Saved as home')).toBeDisabled();
    await pressButton('Back');
    phone.ports.network.isConnected = false;
    return phone;
  }

  it('starts from Home in one tap, offline', async () => {
    await saveHome();

    await pressButton('Walk home');

    expect(screen.getByText('To Plaza Mayor')).toBeOnTheScreen();
  });

  it('says so when she is already there', async () => {
    const phone = await saveHome();
    await runAndRender(() => phone.move(10, 80));

    await pressButton('Walk home');

    expect(screen.getByText("You're already there")).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await saveHome();

    await pressButton('Take me to', 'Remove Plaza Mayor', 'Back');

    expect(queryButton('Walk home')).toBeNull();
  });
});

describe('a recent destination', () => {
  async function reopenSearchOffline() {
    const phone = await selectPlaza();
    await pressButton('Start', 'Finish', 'Done');
    phone.ports.network.isConnected = false;
    await pressButton('Take me to');
    return phone;
  }

  it('starts a walk offline, with no typing', async () => {
    await reopenSearchOffline();

    await pressButton(PLAZA_ROW_NAME, 'Start');

    expect(screen.getByText('To Plaza Mayor')).toBeOnTheScreen();
  });

  it('matches a query offline', async () => {
    const phone = await reopenSearchOffline();

    await searchFor(phone, 'mayor');

    expect(getButton(PLAZA_ROW_NAME)).toHaveTextContent(/Recent/);
  });

  it('can be removed', async () => {
    await reopenSearchOffline();

    await pressButton('Remove Plaza Mayor');

    expect(getHeading('Where are you going?')).toBeOnTheScreen();
  });
});
