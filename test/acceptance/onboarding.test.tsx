import { screen } from '@testing-library/react-native';
import { enterText, getButton, getHeading, launchApp, pressButton, restartApp } from '../renderApp';

const ALLOW_BUTTON_NAMES = ['Allow location', 'Allow always', 'Allow notifications', 'Allow calls'];

function openWelcome({ answers = {}, ...options } = {}) {
  return launchApp({
    contact: null,
    isOnboarded: false,
    configurePorts({ permissionClient }) {
      permissionClient.resetToFreshInstall();
      Object.assign(permissionClient.answers, answers);
    },
    ...options,
  });
}

describe('onboarding on Android', () => {
  it('explains check-ins first', async () => {
    await openWelcome();

    expect(screen.getByText("It asks if you're okay")).toBeOnTheScreen();
    expect(screen.getByText('Your phone calls your contact')).toBeOnTheScreen();
  });

  it('explains a permission before the system asks', async () => {
    const phone = await openWelcome();

    await pressButton('Continue');

    expect(getHeading('Let Tuvera follow your walk')).toBeOnTheScreen();
    expect(phone.ports.permissionClient.requestedNames).toEqual([]);
  });

  it('asks for location, "always", notifications and phone, then for the contact', async () => {
    const phone = await openWelcome();

    await pressButton('Continue', ...ALLOW_BUTTON_NAMES);

    expect(phone.ports.permissionClient.requestedNames).toEqual([
      'location',
      'backgroundLocation',
      'notifications',
      'phone',
    ]);
    expect(getHeading('Who should we call?')).toBeOnTheScreen();
  });

  it('ends on Home with the contact and no warning', async () => {
    await openWelcome();
    await pressButton('Continue', ...ALLOW_BUTTON_NAMES);

    enterText('Name', 'Lucía');
    enterText('Phone number', '612345678');
    await pressButton('Save contact');

    expect(getButton('Call Lucía')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('leaves a banner on Home after Skip', async () => {
    await openWelcome();

    await pressButton('Continue', ...ALLOW_BUTTON_NAMES, 'Skip for now');

    expect(screen.getByRole('alert')).toHaveTextContent('No emergency contact set');
  });

  it('is not shown on the next launch', async () => {
    const phone = await openWelcome();
    await pressButton('Continue', ...ALLOW_BUTTON_NAMES, 'Skip for now');

    await restartApp(phone);

    expect(getButton('Take me to')).toBeOnTheScreen();
  });

  it('reaches Home with every permission refused, and shows no system dialog', async () => {
    const phone = await openWelcome();

    await pressButton('Continue', ...ALLOW_BUTTON_NAMES.flatMap(() => ['Not now', 'Continue']));
    await pressButton('Skip for now');

    expect(getButton('Start')).toBeDisabled();
    expect(phone.ports.permissionClient.requestedNames).toEqual([]);
  });

  it('warns that check-ins may pause when "always" is denied', async () => {
    await openWelcome({ answers: { backgroundLocation: 'blocked' } });

    await pressButton('Continue', 'Allow location', 'Allow always');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Check-ins may pause when the screen is locked',
    );
  });

  it('lets her allow a permission after "Not now"', async () => {
    const phone = await openWelcome();

    await pressButton('Continue', 'Not now', 'Allow');

    expect(phone.ports.permissionClient.statuses.location).toBe('granted');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('offers 112 before any permission', async () => {
    await openWelcome();

    await pressButton('Call 112');

    expect(getHeading('Call 112?')).toBeOnTheScreen();
  });

  it("starts in the phone's language", async () => {
    await openWelcome({ languageCodes: ['es'] });

    expect(getButton('Continuar')).toBeOnTheScreen();
  });
});

describe('onboarding on iPhone', () => {
  it('says that the call needs a tap, and promises no call', async () => {
    await openWelcome({ platform: 'ios' });

    expect(
      screen.getByText(/needs your tap: if you can't tap, nobody is called/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Your phone calls your contact')).toBeNull();
  });

  it('has no phone permission step', async () => {
    await openWelcome({ platform: 'ios' });

    await pressButton('Continue', 'Allow location', 'Allow always', 'Allow notifications');

    expect(getHeading('Who should we call?')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Step 4 of 4' })).toBeOnTheScreen();
  });
});
