import { screen } from '@testing-library/react-native';
import { CONTACT_KEY, INCIDENTS } from '../../src/storage/collections';
import {
  enterText,
  getButton,
  getHeading,
  holdCallButton,
  launchApp,
  openSummary,
  openWalk,
  pressButton,
  queryHeading,
  restartApp,
  runAndRender,
  selectOption,
} from '../renderApp';

const NEWER_RECORD_TEXT = JSON.stringify({ version: 2, data: {} });

describe('Settings', () => {
  it('changes the language at once, the notification and the prompt included', async () => {
    const phone = await openWalk();
    await pressButton(/^Check-ins on/);
    const englishTitle = phone.ports.backgroundTask.text.title;

    await selectOption('Español');
    expect(getHeading('Ajustes')).toBeOnTheScreen();
    expect(phone.ports.backgroundTask.text.title).not.toBe(englishTitle);

    await runAndRender(() => phone.standStill(120));
    expect(getHeading('¿Estás bien?')).toBeOnTheScreen();
  });

  it('applies the relaxed sensitivity to the running walk', async () => {
    const phone = await openWalk();
    await pressButton(/^Check-ins on/);

    await selectOption('Relaxed');
    await runAndRender(() => phone.standStill(239));
    expect(queryHeading('Are you okay?')).toBeNull();

    await runAndRender(() => phone.standStill(1));
    expect(screen.getByText("You haven't moved for 4 minutes")).toBeOnTheScreen();
  });
});

describe('the incident history', () => {
  it('has an empty state', async () => {
    await launchApp();

    await pressButton('Settings', 'Incident history');

    expect(getHeading('No incidents')).toBeOnTheScreen();
  });

  it.each([
    ['Call started', {}],
    ['Dialer opened. On iPhone, a call only starts with your tap.', { platform: 'ios' }],
    [
      "Dialer opened. Tuvera isn't allowed to make calls.",
      { configurePorts: ports => (ports.permissionClient.statuses.phone = 'blocked') },
    ],
    [
      'Not called. Airplane mode was on.',
      { configurePorts: ports => (ports.deviceStatus.switches.isAirplaneModeOn = true) },
    ],
    [
      "Not called. Your phone couldn't start the call.",
      {
        configurePorts: ({ dialer }) =>
          Object.assign(dialer, { isPlaceCallFailing: true, isOpenDialerFailing: true }),
      },
    ],
  ])('reports a contact call as "%s"', async (expectedText, options) => {
    await launchApp(options);

    await pressButton('Call Marta', 'Settings', 'Incident history');

    expect(screen.getByText('Call to your contact')).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('reports 112 as an opened dialer, with its time and position', async () => {
    const phone = await launchApp();
    await runAndRender(() => phone.standStill(1));
    await pressButton('Call 112');
    await holdCallButton(phone);

    await pressButton('Settings', 'Incident history');

    for (const text of ['Call to 112', 'Dialer opened', /Jan 2027 · /, '40.41680, -3.70380']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

describe('Privacy and data', () => {
  it('refuses a search server without https', async () => {
    await launchApp();
    await pressButton('Settings', 'Privacy and data');

    enterText('Search server', 'http://search.example.org');
    await pressButton('Save server');

    expect(screen.getByRole('alert')).toHaveTextContent('The address must start with https://');
  });

  it('saves a search server', async () => {
    const phone = await launchApp();
    await pressButton('Settings', 'Privacy and data');

    enterText('Search server', 'https://places.example.org');
    await pressButton('Save server');

    expect(screen.getByText('Search server saved')).toBeOnTheScreen();
    expect(phone.services.profile.getSettings().geocoderUrl).toBe('https://places.example.org');
  });

  it('deletes every record and file, and returns to onboarding', async () => {
    const phone = await openSummary();
    await pressButton('Save to favourites', 'Call Marta', 'Camera', 'Take photo', 'Keep', 'Close');

    await pressButton('Settings', 'Privacy and data', 'Delete all my data', 'Delete everything');

    expect(getHeading('By your side, on every walk')).toBeOnTheScreen();
    expect(phone.ports.keyValueStore.entries.size).toBe(0);
    expect(phone.ports.fileStore.fileNames.size).toBe(0);
  });

  it('deletes nothing on Cancel', async () => {
    const phone = await launchApp();

    await pressButton('Settings', 'Privacy and data', 'Delete all my data', 'Cancel');

    expect(phone.ports.keyValueStore.entries.has(CONTACT_KEY)).toBe(true);
  });

  it('cannot delete during a walk', async () => {
    await openWalk();

    await pressButton(/^Check-ins on/, 'Privacy and data');

    expect(getButton('Delete all my data')).toBeDisabled();
  });
});

describe.each([
  ['a truncated', '{"version":1,"da', /^A saved item was damaged/],
  ['a newer-version', NEWER_RECORD_TEXT, /^Some data is from a newer Tuvera/],
])('%s record', (_, storedText, message) => {
  it('is reported on Home, beside the no-contact banner', async () => {
    const phone = await launchApp();
    phone.ports.keyValueStore.entries.set(CONTACT_KEY, storedText);

    await restartApp(phone);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText('No emergency contact set')).toBeOnTheScreen();
  });

  it('is reported above the rest of its list', async () => {
    const phone = await launchApp();
    phone.ports.keyValueStore.entries.set(`${INCIDENTS.prefix}2026/unreadable`, storedText);

    await pressButton('Call Marta', 'Settings', 'Incident history');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText('Call started')).toBeOnTheScreen();
  });
});

describe('failing storage', () => {
  it('is never shown as an empty list', async () => {
    const phone = await launchApp();
    await pressButton('Call Marta', 'Settings');
    phone.ports.keyValueStore.failure = 'reads';
    await pressButton('Incident history');
    expect(getHeading("Couldn't open your data")).toBeOnTheScreen();

    phone.ports.keyValueStore.failure = null;
    await pressButton('Try again');

    expect(screen.getByText('Call started')).toBeOnTheScreen();
  });

  it('is reported on the walk', async () => {
    const phone = await openWalk();
    phone.ports.keyValueStore.failure = 'writes';

    await runAndRender(() => phone.walkTo(20));

    expect(screen.getByText(/^Your phone isn't saving data/)).toBeOnTheScreen();
  });
});
