import { screen } from '@testing-library/react-native';
import { ROUTES } from '../../src/storage/collections';
import {
  enterText,
  getButton,
  getHeading,
  launchApp,
  openSummary,
  pressButton,
  pressHardwareBack,
  queryButton,
  restartApp,
} from '../renderApp';

const NAME_LABEL = 'Route name';

async function saveRoute(name) {
  enterText(NAME_LABEL, name);
  await pressButton('Save to favourites');
}

async function openRouteDetail(name = 'Park loop') {
  const phone = await openSummary();
  await saveRoute(name);
  await pressButton('Favourite routes', name);
  return phone;
}

describe('the summary', () => {
  it('shows the distance, the duration and a suggested name', async () => {
    await openSummary(300);

    expect(screen.getByText(/^(290|300) m$/)).toBeOnTheScreen();
    expect(screen.getByText('4 min')).toBeOnTheScreen();
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue(/^Walk on \d+ Jan 2027$/);
  });

  it.each([
    ['   ', 'Give the route a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
  ])('refuses the name %j', async (name, message) => {
    const phone = await openSummary();

    await saveRoute(name);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(await phone.readStored(ROUTES)).toEqual([]);
  });

  it('accepts a name that has 40 characters after trimming', async () => {
    const phone = await openSummary();

    await saveRoute(`  ${'ñ'.repeat(40)} `);

    expect(await phone.readStored(ROUTES)).toMatchObject([{ name: 'ñ'.repeat(40) }]);
  });

  it('says why a walk under 50 m cannot be saved', async () => {
    await openSummary(30);

    expect(screen.getByText(/^This walk is too short to save/)).toBeOnTheScreen();
    expect(queryButton('Save to favourites')).toBeNull();
  });

  it('returns to Home with nothing saved on Discard', async () => {
    await openSummary();

    await pressButton('Discard', 'Favourite routes');

    expect(getHeading('No saved routes yet.')).toBeOnTheScreen();
  });

  it('reports a failed save, and saves the same name on the next try', async () => {
    const phone = await openSummary();
    phone.ports.keyValueStore.failure = 'writes';
    await saveRoute('Park loop');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save/);

    phone.ports.keyValueStore.failure = null;
    await pressButton('Save to favourites', 'Favourite routes');

    expect(getButton('Park loop')).toBeOnTheScreen();
  });

  it('can still be saved after the process is killed', async () => {
    await restartApp(await openSummary(300), 600);

    await saveRoute('Park loop');
    await pressButton('Favourite routes');

    expect(getButton('Park loop')).toHaveTextContent(/(290|300) m/);
  });
});

describe('a favourite route', () => {
  it('has its new name in the detail and in the list', async () => {
    await openRouteDetail();

    await pressButton('Rename');
    enterText(NAME_LABEL, ' River path ');
    await pressButton('Save');
    expect(getHeading('River path')).toBeOnTheScreen();

    await pressButton('Back');
    expect(getButton('River path')).toBeOnTheScreen();
  });

  it('refuses an empty new name', async () => {
    await openRouteDetail();

    await pressButton('Rename');
    enterText(NAME_LABEL, '');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Give the route a name.');
  });

  it('keeps its name when Back cancels the rename', async () => {
    const phone = await openRouteDetail();
    await pressButton('Rename');
    enterText(NAME_LABEL, 'River path');

    await pressHardwareBack(phone);

    expect(getHeading('Park loop')).toBeOnTheScreen();
  });

  it('is deleted only after a confirmation', async () => {
    const phone = await openRouteDetail();

    await pressButton('Delete', 'Cancel');
    expect(await phone.readStored(ROUTES)).toHaveLength(1);

    await pressButton('Delete', 'Delete');
    expect(getHeading('No saved routes yet.')).toBeOnTheScreen();
  });

  it('reports a failed deletion', async () => {
    const phone = await openRouteDetail();
    phone.ports.keyValueStore.failure = 'writes';

    await pressButton('Delete', 'Delete');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't delete. Try again.");
  });

  it('cannot be repeated until its path has been read', async () => {
    const phone = await openRouteDetail();
    await pressButton('Back');
    phone.ports.keyValueStore.failure = 'reads';
    await pressButton('Park loop');
    expect(getButton('Repeat')).toBeDisabled();

    phone.ports.keyValueStore.failure = null;
    await pressButton('Try again');

    expect(getButton('Repeat')).toBeEnabled();
  });

  it('shows a name with markup and placeholders as typed', async () => {
    const name = 'A&B <3 {{time}} $t(x)';
    await openRouteDetail(name);

    await pressButton('Delete');

    expect(screen.getByText(`“${name}” will be removed`, { exact: false })).toBeOnTheScreen();
  });
});

describe('the empty list', () => {
  it('starts a walk', async () => {
    await launchApp();

    await pressButton('Favourite routes', 'Start a walk');

    expect(getButton(/^Check-ins on/)).toBeOnTheScreen();
  });
});
