import { act, fireEvent, screen } from '@testing-library/react-native';
import { MEDIA, ROUTES, WALKS } from '../../src/storage/collections';
import {
  getButton,
  getHeading,
  launchApp,
  openPrompt,
  openSummary,
  openWalk,
  pressButton,
  pressHardwareBack,
  pressWithoutDelay,
  runAndRender,
} from '../renderApp';

const FRESH_INSTALL = {
  contact: null,
  isOnboarded: false,
  configurePorts: ports => ports.permissionClient.resetToFreshInstall(),
};

/** Presses the button `name` twice before the first press has rendered. */
function pressTwice(name) {
  const button = getButton(name);
  return runAndRender(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

describe('a double tap on one button', () => {
  it('starts one walk', async () => {
    const phone = await launchApp();

    await pressTwice('Start');

    expect(await phone.readStored(WALKS)).toHaveLength(1);
  });

  it('saves one route', async () => {
    const phone = await openSummary();

    await pressTwice('Save to favourites');

    expect(await phone.readStored(ROUTES)).toHaveLength(1);
  });

  it('takes one photo', async () => {
    const phone = await launchApp();
    await pressButton('Camera');

    await pressTwice('Take photo');

    expect(await phone.readStored(MEDIA)).toHaveLength(1);
  });

  it('leaves one screen after saving the contact', async () => {
    await launchApp();
    await pressButton('Settings', 'Marta');

    await pressTwice('Save contact');

    expect(getHeading('Settings')).toBeOnTheScreen();
  });

  it('opens one onboarding step', async () => {
    await launchApp(FRESH_INSTALL);

    await pressTwice('Continue');
    await pressButton('Back');

    expect(getHeading('By your side, on every walk')).toBeOnTheScreen();
  });
});

describe('the second tap, on the button that takes the position of the first', () => {
  it('does not finish the walk that Start began', async () => {
    const phone = await launchApp();

    await pressWithoutDelay('Start');
    await pressWithoutDelay('Finish');

    expect(phone.getPhase()).toBe('active');
  });

  it('does not discard the walk that Finish ended', async () => {
    const phone = await openWalk();
    await runAndRender(() => phone.walkTo(100));

    await pressWithoutDelay('Finish');
    await pressWithoutDelay('Discard');

    expect(getHeading('Walk finished')).toBeOnTheScreen();
  });

  it('does not finish the walk after "I\'m okay"', async () => {
    const phone = await openPrompt();

    await pressWithoutDelay("I'm okay");
    await pressWithoutDelay('Finish');

    expect(phone.getPhase()).toBe('active');
  });

  it('does not dismiss the escalation after "Call my contact"', async () => {
    const phone = await openPrompt();

    await pressWithoutDelay('Call my contact');
    await pressWithoutDelay(/^I'm okay/);

    expect(phone.getPhase()).toBe('escalated');
  });

  it.each([
    ['the pause sheet', () => pressButton('Pause'), 'Cancel'],
    ['the 112 sheet', () => pressButton('Call 112'), 'Cancel'],
    ['the finish question', pressHardwareBack, 'Keep walking'],
  ])('does not finish the walk after closing %s', async (_, openSheet, closeButtonName) => {
    const phone = await openWalk();
    await openSheet(phone);

    await pressWithoutDelay(closeButtonName);
    await pressWithoutDelay('Finish');

    expect(phone.getPhase()).toBe('active');
  });

  it('does not skip the warning that "Not now" shows', async () => {
    await launchApp(FRESH_INSTALL);
    await pressButton('Continue');

    await pressWithoutDelay('Not now');
    await pressWithoutDelay('Continue');

    expect(screen.getByText('Walks need access to your location')).toBeOnTheScreen();
  });
});

describe('a tap that was meant for the screen under a new prompt', () => {
  it('does not answer the prompt', async () => {
    const phone = await openWalk();
    await runAndRender(() => phone.standStill(119));

    await act(() => phone.standStill(1));
    await pressWithoutDelay("I'm okay");

    expect(getHeading('Are you okay?')).toBeOnTheScreen();
  });
});
