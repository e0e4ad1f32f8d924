import { fireEvent, screen, within } from '@testing-library/react-native';
import { TEST_CONTACT } from '../builders';
import { createFakePorts } from '../fakes/createFakePorts';
import {
  getButton,
  getHeading,
  holdCallButton,
  launchApp,
  openPrompt,
  openWalk,
  pressButton,
  queryHeading,
  renderApp,
  runAndRender,
} from '../renderApp';
import { TestPhone } from '../TestPhone';

const SCREEN_READER_EVENTS = {
  TalkBack: ['accessibilityAction', { nativeEvent: { actionName: 'activate' } }],
  VoiceOver: ['accessibilityTap'],
};

async function openSheet() {
  const phone = await launchApp();
  await pressButton('Call 112');
  return phone;
}

function launchWithStorageFailure(failure) {
  const ports = createFakePorts();
  ports.keyValueStore.failure = failure;
  return renderApp(new TestPhone(ports));
}

describe('the hold', () => {
  it('dials nothing on a tap', async () => {
    const phone = await openSheet();

    await holdCallButton(phone, 130);
    await holdCallButton(phone, 130);
    await runAndRender(() => phone.wait(5));

    expect(phone.ports.dialer.events).toEqual([]);
  });

  it('starts from zero after an early release', async () => {
    const phone = await openSheet();

    await holdCallButton(phone, 1400);
    await holdCallButton(phone, 1400);
    expect(phone.ports.dialer.events).toEqual([]);

    await holdCallButton(phone, 1500);
    expect(phone.ports.dialer.openedNumbers).toEqual(['112']);
  });

  it('dials once however long it lasts', async () => {
    const phone = await openSheet();

    await holdCallButton(phone, 6000);

    expect(phone.ports.dialer.openedNumbers).toEqual(['112']);
  });

  it('shows the number when the dialer does not open', async () => {
    const phone = await openSheet();
    phone.ports.dialer.isOpenDialerFailing = true;

    await holdCallButton(phone);

    expect(screen.getByRole('alert')).toHaveTextContent(
      "The dialer didn't open. Dial 112 from your phone app.",
    );
  });
});

describe.each(Object.entries(SCREEN_READER_EVENTS))('with %s', (_, event) => {
  const activateButton = name => runAndRender(() => fireEvent(getButton(name), ...event));

  it('dials on the second activation', async () => {
    const phone = await openSheet();

    await activateButton('Hold to call');
    expect(phone.ports.dialer.events).toEqual([]);

    await activateButton('Confirm the call to 112');
    expect(phone.ports.dialer.openedNumbers).toEqual(['112']);
  });

  it('drops the first activation on Cancel', async () => {
    const phone = await openSheet();
    await activateButton('Hold to call');

    await pressButton('Cancel', 'Call 112');
    await activateButton('Hold to call');

    expect(phone.ports.dialer.events).toEqual([]);
  });
});

describe('the sheet', () => {
  it('shows her position with its accuracy and age', async () => {
    const phone = await openSheet();

    await runAndRender(() => phone.standStill(1));
    await runAndRender(() => phone.wait(12));

    expect(screen.getByText('40.41680, -3.70380')).toBeOnTheScreen();
    expect(screen.getByText('Within 5 m · 12 s ago')).toBeOnTheScreen();
  });

  it('opens above the prompt, and returns to it on Cancel', async () => {
    await openPrompt();

    await pressButton('Call 112');
    expect(queryHeading('Are you okay?')).toBeNull();

    await pressButton('Cancel');
    expect(getHeading('Are you okay?')).toBeOnTheScreen();
  });

  it.each([
    ['the walk', []],
    ['the camera', ['Camera']],
    ['a capture preview', ['Camera', 'Take photo']],
    ['Settings during a walk', [/^Check-ins on/]],
    ['the summary', ['Finish']],
  ])('opens from %s', async (_, buttonNames) => {
    await openWalk();

    await pressButton(...buttonNames, 'Call 112');

    expect(getHeading('Call 112?')).toBeOnTheScreen();
  });
});

describe('before the stored data has loaded', () => {
  it.each([
    ['never answers', 'hang', 'Loading…'],
    ['fails', 'reads', "Couldn't open your data"],
  ])('dials 112 while storage %s', async (_, failure, text) => {
    const phone = await launchWithStorageFailure(failure);
    expect(screen.getByText(text)).toBeOnTheScreen();

    await pressButton('Call 112');
    await holdCallButton(phone);

    expect(phone.ports.dialer.openedNumbers).toEqual(['112']);
  });

  it('launches on "Try again" once storage works', async () => {
    const phone = await launchWithStorageFailure('reads');
    phone.ports.keyValueStore.failure = null;

    await pressButton('Try again');

    expect(getHeading('By your side, on every walk')).toBeOnTheScreen();
  });
});

describe('after a screen fails to render', () => {
  async function openCrashScreen() {
    const MapSurface = jest.fn(() => {
      throw new Error('The map is set to fail.');
    });
    // React reports each error that a boundary catches.
    jest.mocked(console.error).mockImplementation(() => undefined);
    const phone = await openWalk({
      configurePorts: ports => (ports.surfaces = { ...ports.surfaces, MapSurface }),
    });
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    return { phone, MapSurface };
  }

  it('dials 112', async () => {
    const { phone } = await openCrashScreen();

    await pressButton('Call 112');
    await holdCallButton(phone);

    expect(phone.ports.dialer.openedNumbers).toEqual(['112']);
  });

  it('still shows the prompt and calls the contact', async () => {
    const { phone } = await openCrashScreen();

    await runAndRender(() => phone.standStill(120));
    expect(getHeading('Are you okay?')).toBeOnTheScreen();

    await runAndRender(() => phone.standStill(30));
    expect(phone.ports.dialer.placedCalls).toEqual([TEST_CONTACT.phoneE164]);
  });

  it('returns to the walk on "Try again"', async () => {
    const { MapSurface } = await openCrashScreen();
    MapSurface.mockImplementation(() => null);

    await pressButton('Try again');

    expect(getButton('Finish')).toBeOnTheScreen();
  });
});

it('shows the hold button in a plain view when the sheet never reports that it has opened', async () => {
  await launchApp();

  await pressButton('Call 112');

  const plainSheet = within(screen.getByTestId('plain-sheet'));
  expect(plainSheet.getByRole('button', { name: 'Hold to call' })).toBeOnTheScreen();
});
