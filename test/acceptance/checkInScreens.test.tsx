import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Keyboard } from 'react-native';
import { TEST_CONTACT } from '../builders';
import {
  getButton,
  getHeading,
  holdCallButton,
  openPrompt,
  openWalk,
  pressButton,
  queryButton,
  queryHeading,
  renderApp,
  restartApp,
  runAndRender,
} from '../renderApp';

async function openEscalation(options) {
  const phone = await openPrompt(options);
  await runAndRender(() => phone.standStill(30));
  return phone;
}

describe('the prompt', () => {
  it('states the reason and what happens at zero', async () => {
    await openPrompt();

    expect(screen.getByText("You haven't moved for 2 minutes")).toBeOnTheScreen();
    expect(screen.getByText("If you don't answer, we'll call Marta.")).toBeOnTheScreen();
  });

  it('says on iPhone that the call needs a tap', async () => {
    await openPrompt({ platform: 'ios' });

    expect(screen.getByText(/an alarm sounds\. Calling Marta needs a tap\./)).toBeOnTheScreen();
  });

  it('warns, and offers no contact call, with no contact', async () => {
    await openPrompt({ contact: null });

    expect(screen.getByRole('alert')).toHaveTextContent(
      /No emergency contact set.*nobody is called/,
    );
    expect(queryButton('Call my contact')).toBeNull();
  });

  it('counts down', async () => {
    const phone = await openPrompt();

    await runAndRender(() => phone.standStill(12));

    expect(screen.getByRole('timer', { name: '18 seconds left' })).toBeOnTheScreen();
  });

  it('announces itself and its countdown to a screen reader', async () => {
    const phone = await openPrompt();

    await runAndRender(() => phone.standStill(20));

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat()).toEqual([
      expect.stringMatching(/^Are you okay\?.*we'll call Marta/),
      '10 seconds left',
    ]);
  });

  it('dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await openPrompt();

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('calls the contact with no confirmation', async () => {
    const phone = await openPrompt();

    await pressButton('Call my contact');

    expect(phone.ports.dialer.placedCalls).toEqual([TEST_CONTACT.phoneE164]);
  });

  it('keeps every answer on a small phone at 200% text', async () => {
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });

    await openPrompt();

    for (const name of ["I'm okay", 'Call my contact', 'Call 112']) {
      expect(getButton(name)).toBeEnabled();
    }
  });

  it('covers the camera, and returns to it', async () => {
    const phone = await openWalk();
    await pressButton('Camera');

    await runAndRender(() => phone.standStill(120));
    expect(queryButton('Take photo')).toBeNull();

    await pressButton("I'm okay");
    expect(getButton('Take photo')).toBeEnabled();
  });

  it("covers a screen's own sheet", async () => {
    const phone = await openWalk();
    await pressButton('Pause');

    await runAndRender(() => phone.standStill(120));

    expect(getHeading('Are you okay?')).toBeOnTheScreen();
    expect(queryHeading('Pause check-ins')).toBeNull();
  });
});

describe('with the React tree unmounted', () => {
  it('calls the contact', async () => {
    const phone = await openWalk();
    screen.unmount();

    await phone.standStill(150);

    expect(phone.ports.dialer.placedCalls).toEqual([TEST_CONTACT.phoneE164]);
  });

  it('shows the running countdown on the next mount', async () => {
    const phone = await openWalk();
    screen.unmount();
    await phone.standStill(130);

    await renderApp(phone);

    expect(screen.getByRole('timer', { name: '20 seconds left' })).toBeOnTheScreen();
  });
});

describe('the escalation screen', () => {
  it('does not claim that the call was answered', async () => {
    await openEscalation();

    expect(screen.getByText(/We can't tell if the call was answered/)).toBeOnTheScreen();
  });

  it('shows her position', async () => {
    await openEscalation();

    expect(screen.getByText('40.41680, -3.70380')).toBeOnTheScreen();
  });

  it.each([
    [
      'airplane mode',
      { configurePorts: ports => (ports.deviceStatus.switches.isAirplaneModeOn = true) },
      /^Marta was not called/,
      /Airplane mode was on/,
    ],
    [
      'no call permission',
      { configurePorts: ports => (ports.permissionClient.statuses.phone = 'blocked') },
      /^Dialer opened for Marta/,
      /isn't allowed to make calls/,
    ],
    [
      'a system error',
      { configurePorts: ports => (ports.dialer.isPlaceCallFailing = true) },
      /^Dialer opened for Marta/,
      /couldn't start the call/,
    ],
    ['iPhone', { platform: 'ios' }, /^Dialer opened for Marta/, /only starts with your tap/],
  ])('claims no call with %s', async (_, options, title, reason) => {
    await openEscalation(options);

    expect(getHeading(title)).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('says that nobody was called with no contact', async () => {
    await openEscalation({ contact: null });

    await pressButton('Cancel');

    expect(screen.getByText(/^Nobody was called/)).toBeOnTheScreen();
  });

  it('reports a 112 hold', async () => {
    const phone = await openPrompt();

    await pressButton('Call 112');
    await holdCallButton(phone);

    expect(getHeading(/^You chose to call 112 at/)).toBeOnTheScreen();
  });

  it('calls again', async () => {
    const phone = await openEscalation();

    await pressButton('Call again');

    expect(phone.ports.dialer.placedCalls).toHaveLength(2);
  });

  it('returns to the walk on "I\'m okay"', async () => {
    await openEscalation();

    await pressButton(/^I'm okay/);

    expect(screen.getByText('Check-ins on')).toBeOnTheScreen();
  });

  it('finishes the walk only once the phone is unlocked', async () => {
    const phone = await openEscalation();

    phone.ports.deviceStatus.isUnlockAccepted = false;
    await pressButton(/^Finish/);
    expect(getHeading(/^Call to Marta/)).toBeOnTheScreen();

    phone.ports.deviceStatus.isUnlockAccepted = true;
    await pressButton(/^Finish/);
    expect(getHeading('Walk finished')).toBeOnTheScreen();
  });

  it('is there again after the process is killed', async () => {
    const phone = await openEscalation();

    await restartApp(phone, 20);

    expect(getHeading(/^Call to Marta started/)).toBeOnTheScreen();
  });
});
