import { screen } from '@testing-library/react-native';
import { createPlace, TEST_CONTACT } from '../builders';
import {
  getButton,
  getHeading,
  getMapProps,
  launchApp,
  launchPhoneWithSurfaces,
  MapSurface,
  openWalk,
  pressButton,
  queryButton,
  queryHeading,
  renderApp,
  restartApp,
  runAndRender,
} from '../renderApp';

async function openWalkHome(options) {
  const phone = await launchApp(options);
  await runAndRender(() =>
    phone.services.profile.updateSettings({ homePlace: createPlace('Calle Olid 14', 900) }),
  );
  await pressButton('Walk home');
  return phone;
}

describe('the readouts', () => {
  it('show the time and the distance walked', async () => {
    const phone = await openWalk();

    await runAndRender(() => phone.move(71, 3));

    expect(screen.getByText('01:11')).toBeOnTheScreen();
    expect(screen.getByText(/^2[01]0$/)).toBeOnTheScreen();
  });

  it('show the remaining distance to a destination', async () => {
    const phone = await openWalkHome();

    await runAndRender(() => phone.walkTo(200));
    await runAndRender(() => phone.standStill(5));

    expect(screen.getByText('To Calle Olid 14')).toBeOnTheScreen();
    expect(screen.getByText('700')).toBeOnTheScreen();
  });
});

describe('the GPS banners', () => {
  it('say "Waiting for GPS" until the first fix', async () => {
    const phone = await openWalk();
    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();

    await runAndRender(() => phone.standStill(5));

    expect(screen.queryByText('Waiting for GPS')).toBeNull();
  });

  it('report a lost signal after its check-in', async () => {
    const phone = await openWalk();
    await runAndRender(() => phone.standStill(5));

    await runAndRender(() => phone.wait(90));
    await pressButton("I'm okay");

    expect(screen.getByText('GPS signal lost — tracking may fail indoors')).toBeOnTheScreen();
  });
});

describe('calling the contact', () => {
  it.each([
    ['Home', launchApp],
    ['the walk', openWalk],
  ])('takes one tap on %s', async (_, openScreen) => {
    const phone = await openScreen();

    await pressButton('Call Marta');

    expect(phone.ports.dialer.placedCalls).toEqual([TEST_CONTACT.phoneE164]);
  });

  it('reports on Home that no call was placed', async () => {
    const phone = await launchApp();
    phone.ports.deviceStatus.switches.isAirplaneModeOn = true;

    await pressButton('Call Marta');

    expect(screen.getByText('No call was placed. Airplane mode was on.')).toBeOnTheScreen();
  });
});

describe('a pause', () => {
  it.each([
    ['5 minutes', '04:00'],
    ['10 minutes', '09:00'],
    ['20 minutes', '19:00'],
  ])('of %s shows the time left', async (duration, timeLeft) => {
    const phone = await openWalk();

    await pressButton('Pause', duration);
    await runAndRender(() => phone.standStill(60));

    expect(getButton(`Check-ins paused. Back on in ${timeLeft}`)).toBeOnTheScreen();
  });

  it('ends by itself, with no prompt', async () => {
    const phone = await openWalk();
    await pressButton('Pause', '5 minutes');

    await runAndRender(() => phone.standStill(300));

    expect(getButton(/^Check-ins on/)).toBeOnTheScreen();
  });

  it('ends on Resume', async () => {
    await openWalk();

    await pressButton('Pause', '20 minutes', 'Resume');

    expect(getButton(/^Check-ins on/)).toBeOnTheScreen();
  });
});

describe('after the process is killed', () => {
  const INTERRUPTION_TEXT = /^Check-ins were interrupted/;

  it('resumes the walk with its path, and says that check-ins were interrupted', async () => {
    const phone = await openWalk();
    await runAndRender(() => phone.walkTo(200));
    const { path } = getMapProps();

    await restartApp(phone, 60);

    expect(screen.getByText(INTERRUPTION_TEXT)).toBeOnTheScreen();
    expect(getMapProps().path).toEqual(path);
  });

  it('lets her dismiss that notice', async () => {
    await restartApp(await openWalk(), 60);

    await pressButton('Dismiss');

    expect(screen.queryByText(INTERRUPTION_TEXT)).toBeNull();
  });

  it('opens a walk that was silent for over an hour as a summary', async () => {
    await restartApp(await openWalk(), 3700);

    expect(getHeading('Walk interrupted')).toBeOnTheScreen();
  });
});

describe('the map', () => {
  it('does not render on a clock tick', async () => {
    const phone = await openWalk();
    await runAndRender(() => phone.move(30, 1.4));
    MapSurface.mockClear();

    for (let tick = 0; tick < 20; tick++) await runAndRender(() => phone.wait(1));

    expect(screen.getByText('00:50')).toBeOnTheScreen();
    expect(MapSurface).not.toHaveBeenCalled();
  });

  it('gets at most 1,000 points on a walk of 1,500 steps', async () => {
    const phone = await launchPhoneWithSurfaces();
    await phone.services.starter.startFreeWalk();
    const walkSteps = async stepCount => {
      for (let step = 0; step < stepCount; step++) await phone.move(3, 4, step % 2 ? 1 : -1);
    };
    await walkSteps(990);
    await renderApp(phone);

    for (let step = 0; step < 10; step++) await runAndRender(() => walkSteps(2));
    await runAndRender(() => walkSteps(490));

    const maxPointCount = Math.max(...MapSurface.mock.calls.map(([{ path }]) => path.length));
    expect(maxPointCount).toBeGreaterThan(990);
    expect(maxPointCount).toBeLessThanOrEqual(1000);
    expect(queryHeading('Are you okay?')).toBeNull();
  });

  it('stops following her after a pan, until she recentres it', async () => {
    const phone = await openWalk();
    await runAndRender(() => phone.standStill(5));

    await runAndRender(() => getMapProps().onUserPan());
    expect(getMapProps().focusPoints).toEqual([]);

    await pressButton('Recentre the map');
    expect(getMapProps().focusPoints).toHaveLength(1);
    expect(queryButton('Recentre the map')).toBeNull();
  });

  it.each([
    ['with no Maps key', null],
    ['while it is not ready', () => null],
  ])('is replaced by an SVG route %s', async (_, surface) => {
    const phone = await openWalkHome({
      configurePorts: ports => (ports.surfaces = { ...ports.surfaces, MapSurface: surface }),
    });
    await runAndRender(() => phone.walkTo(100));

    // fireEvent skips a view that declines touches, as the sketch does.
    const { onLayout } = screen.getByTestId('route-sketch').props;
    await runAndRender(() => onLayout({ nativeEvent: { layout: { width: 390, height: 500 } } }));

    expect(screen.getByTestId('path-line')).toBeOnTheScreen();
    expect(screen.getByTestId('destination-pin')).toBeOnTheScreen();
  });
});

describe('an arrival under another screen', () => {
  async function arriveUnderScreen(buttonName) {
    const phone = await launchApp();
    await runAndRender(() => phone.services.starter.startWalkTo(createPlace('Square', 100)));
    await pressButton(buttonName);
    await runAndRender(() => phone.walkTo(100));
  }

  it('closes Settings and shows the summary', async () => {
    await arriveUnderScreen(/Check-ins on/);

    expect(getHeading("You've arrived")).toBeOnTheScreen();
  });

  it('leaves the camera open', async () => {
    await arriveUnderScreen('Camera');

    expect(getButton('Take photo')).toBeOnTheScreen();
  });
});
