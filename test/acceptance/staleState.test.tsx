// Screens that stay mounted must follow what changes under them.
import { screen } from '@testing-library/react-native';
import { createPlace } from '../builders';
import {
  enterText,
  getButton,
  getHeading,
  getMapProps,
  holdCallButton,
  launchApp,
  openSummary,
  openWalk,
  pressButton,
  pressWithoutDelay,
  queryButton,
  runAndRender,
} from '../renderApp';

const PLAZA = createPlace('Plaza Mayor, Madrid', 800);
const STATION = createPlace('Atocha, Madrid', 2000);

async function launchWithSettings(settings) {
  const phone = await launchApp();
  await runAndRender(() => phone.services.profile.updateSettings(settings));
  return phone;
}

describe('home', () => {
  it('offers "Walk home" again once she has left it', async () => {
    const phone = await launchWithSettings({ homePlace: createPlace('Calle Olid 14', 0) });
    await runAndRender(() => phone.standStill(1));
    await pressButton('Walk home');

    await runAndRender(() => phone.walkTo(100));

    expect(screen.queryByText("You're already there")).toBeNull();
    expect(getButton('Walk home')).toBeEnabled();
  });

  it('does not stay as a recent place when she removes it', async () => {
    await launchWithSettings({ homePlace: PLAZA });
    await pressButton('Walk home', 'Finish', 'Done');

    await pressButton('Take me to', 'Remove Plaza Mayor');

    expect(queryButton('Remove Plaza Mayor')).toBeNull();
  });
});

describe('the map of the search, after a pan', () => {
  async function panAfterPickingPlaza() {
    await launchWithSettings({ recentPlaces: [PLAZA, STATION] });
    await pressButton('Take me to', /^Plaza Mayor/);
    await runAndRender(() => getMapProps().onUserPan());
  }

  it('moves to the next place that she picks', async () => {
    await panAfterPickingPlaza();

    await pressButton(/^Atocha/);

    expect(getMapProps().focusPoints).toEqual([STATION]);
  });

  it('does not move when she drags the pin', async () => {
    await panAfterPickingPlaza();

    await runAndRender(() => getMapProps().onDestinationMove(STATION));

    expect(getMapProps().focusPoints).toEqual([]);
  });
});

describe('a cancelled rename', () => {
  async function openRenameForm() {
    const phone = await openSummary();
    enterText('Route name', 'Park loop');
    await pressButton('Save to favourites', 'Favourite routes', 'Park loop');
    await runAndRender(() => phone.walkTo(0));
    await pressButton('Rename');
    return phone;
  }

  it('leaves neither its text nor its error for the next one', async () => {
    await openRenameForm();
    enterText('Route name', '');

    await pressButton('Save', 'Cancel', 'Rename');

    expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Park loop');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('starts no walk when the second tap of a double tap lands on Repeat', async () => {
    const phone = await openRenameForm();

    await pressWithoutDelay('Cancel');
    await pressWithoutDelay('Repeat');

    expect(phone.getPhase()).toBeNull();
  });
});

describe('the incident history', () => {
  it('lists a call that is made while it is open', async () => {
    const phone = await openWalk();
    await pressButton(/^Check-ins on/, 'Incident history', 'Call 112');

    await holdCallButton(phone);

    expect(screen.getByText('Call to 112')).toBeOnTheScreen();
  });
});

describe('the preview of a capture', () => {
  it('warns when its record could not be stored', async () => {
    const phone = await launchApp();
    await pressButton('Camera');
    phone.ports.keyValueStore.failure = 'writes';

    await pressButton('Take photo');

    expect(getHeading('Saved in your gallery')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/isn't saving data/);
  });
});
