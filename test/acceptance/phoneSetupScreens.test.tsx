import { screen } from '@testing-library/react-native';
import {
  changeSystemSettings,
  getButton,
  getHeading,
  getMapProps,
  launchApp,
  openWalk,
  pressButton,
  runAndRender,
} from '../renderApp';

/** Returns launch options that set these permission `statuses` and system `switches`. */
function createOptions({ statuses, switches }) {
  return {
    configurePorts(ports) {
      Object.assign(ports.permissionClient.statuses, statuses);
      Object.assign(ports.deviceStatus.switches, switches);
    },
  };
}

describe.each([
  [/can't call your contact without a tap/, { statuses: { phone: 'blocked' } }, 'app'],
  [/^Notifications are off/, { statuses: { notifications: 'blocked' } }, 'notifications'],
  [/^Check-ins may pause/, { statuses: { backgroundLocation: 'blocked' } }, 'app'],
  [/fill the locked screen/, { statuses: { fullScreenAlerts: 'blocked' } }, 'fullScreenAlerts'],
  [/^Airplane mode is on/, { switches: { isAirplaneModeOn: true } }, 'airplaneMode'],
  [/^Battery Saver/, { switches: { isBatterySaverOn: true } }, 'batterySaver'],
  [/^Battery restrictions/, { switches: { isBatteryOptimizationOn: true } }, 'batteryOptimization'],
])('the banner %s', (warning, setup, settingsPage) => {
  it('shows on Home and on the walk, which it does not block', async () => {
    const phone = await launchApp(createOptions(setup));
    expect(screen.getByText(warning)).toBeOnTheScreen();

    await pressButton('Start');

    expect(phone.getPhase()).toBe('active');
    expect(screen.getByText(warning)).toBeOnTheScreen();
  });

  it(`opens the settings page ${settingsPage} from Phone setup`, async () => {
    const phone = await launchApp(createOptions(setup));

    await pressButton('Settings', 'Phone setup', 'Open settings');

    expect(phone.ports.permissionClient.openedPages).toEqual([settingsPage]);
  });
});

describe('Phone setup', () => {
  it('refreshes when she returns from system settings', async () => {
    const phone = await launchApp(createOptions({ statuses: { notifications: 'blocked' } }));
    await pressButton('Settings', 'Phone setup');
    expect(getHeading('1 thing to fix')).toBeOnTheScreen();

    await changeSystemSettings(phone, () => {
      phone.ports.permissionClient.statuses.notifications = 'granted';
    });

    expect(screen.getByText('Ready for a locked screen')).toBeOnTheScreen();
  });

  it('grants a permission through the system dialog where there is one', async () => {
    await launchApp(createOptions({ statuses: { phone: 'denied' } }));

    await pressButton('Settings', 'Phone setup', 'Allow');

    expect(screen.getByText('Ready for a locked screen')).toBeOnTheScreen();
  });

  it('lists the problems that Home has no room for', async () => {
    const statuses = { phone: 'blocked', notifications: 'blocked', backgroundLocation: 'blocked' };
    await launchApp(createOptions({ statuses, switches: { isBatterySaverOn: true } }));

    await pressButton('Review');

    expect(getHeading('4 things to fix')).toBeOnTheScreen();
  });
});

describe('location', () => {
  it.each([
    [/^Walks need precise location/, { statuses: { preciseLocation: 'blocked' } }],
    [/location is switched off/, { switches: { isLocationEnabled: false } }],
  ])('blocks Start with the banner %s', async (warning, setup) => {
    await launchApp(createOptions(setup));

    expect(screen.getByText(warning)).toBeOnTheScreen();
    expect(getButton('Start')).toBeDisabled();
  });

  it('is read again on Start', async () => {
    const phone = await launchApp();
    phone.ports.permissionClient.statuses.preciseLocation = 'blocked';

    await pressButton('Start');

    expect(screen.getByText(/^Walks need precise location/)).toBeOnTheScreen();
    expect(phone.getPhase()).toBeNull();
  });

  it('shows as weak, good and off on Home', async () => {
    const phone = await launchApp();
    expect(screen.getByText('GPS weak')).toBeOnTheScreen();

    await runAndRender(() => phone.standStill(1));
    expect(screen.getByText('GPS good')).toBeOnTheScreen();

    phone.ports.deviceStatus.switches.isLocationEnabled = false;
    await runAndRender(() => phone.wait(5));
    expect(screen.getByText('GPS off')).toBeOnTheScreen();
  });

  it.each([
    [
      'revoked',
      'Walks need access to your location',
      (ports, isOn) => (ports.permissionClient.statuses.location = isOn ? 'granted' : 'blocked'),
    ],
    [
      'switched off',
      "Your phone's location is switched off",
      (ports, isOn) => (ports.deviceStatus.switches.isLocationEnabled = isOn),
    ],
  ])('%s mid-walk shows a banner, until tracking recovers', async (_, warning, setLocation) => {
    const phone = await openWalk();
    await changeSystemSettings(phone, () => setLocation(phone.ports, false));
    expect(screen.getByText(warning)).toBeOnTheScreen();

    await changeSystemSettings(phone, () => setLocation(phone.ports, true));
    await runAndRender(() => phone.walkTo(60));

    expect(screen.queryByText(warning)).toBeNull();
    expect(getMapProps().path.length).toBeGreaterThan(3);
  });
});

describe('a background task that fails to start', () => {
  it('shows a banner until "Try again" starts it', async () => {
    const warning = /^Check-ins can't run with the screen locked/;
    const phone = await openWalk({
      configurePorts: ports => (ports.backgroundTask.isStartFailing = true),
    });
    expect(screen.getByText(warning)).toBeOnTheScreen();

    phone.ports.backgroundTask.isStartFailing = false;
    await pressButton('Try again');

    expect(screen.queryByText(warning)).toBeNull();
  });
});
