import {
  getButton,
  getHeading,
  launchApp,
  openPrompt,
  openWalk,
  pressButton,
  pressHardwareBack,
  queryHeading,
  runAndRender,
} from '../renderApp';

describe("Android's Back button", () => {
  it('does not close the prompt or reach the walk under it', async () => {
    const phone = await openPrompt();

    await pressHardwareBack(phone);
    expect(getHeading('Are you okay?')).toBeOnTheScreen();

    await pressButton("I'm okay");
    expect(queryHeading('Finish this walk?')).toBeNull();
  });

  it('does not close the escalation screen', async () => {
    const phone = await openPrompt();
    await pressButton('Call my contact');

    await pressHardwareBack(phone);

    expect(getHeading(/^Call to Marta/)).toBeOnTheScreen();
  });

  it('closes the 112 sheet, and leaves the prompt under it', async () => {
    const phone = await openPrompt();
    await pressButton('Call 112');

    await pressHardwareBack(phone);
    await pressHardwareBack(phone);

    expect(queryHeading('Call 112?')).toBeNull();
    expect(getHeading('Are you okay?')).toBeOnTheScreen();
  });

  it('closes a 112 sheet that was open before the prompt', async () => {
    const phone = await openWalk();
    await pressButton('Call 112');
    await runAndRender(() => phone.standStill(120));

    await pressHardwareBack(phone);

    expect(getHeading('Are you okay?')).toBeOnTheScreen();
  });

  it('asks before it ends a walk', async () => {
    const phone = await openWalk();

    await pressHardwareBack(phone);
    expect(getHeading('Finish this walk?')).toBeOnTheScreen();
    expect(phone.getPhase()).toBe('active');

    await pressButton('Finish');
    expect(getHeading('Walk finished')).toBeOnTheScreen();
  });

  it('keeps the walk when pressed twice', async () => {
    const phone = await openWalk();

    await pressHardwareBack(phone);
    await pressHardwareBack(phone);

    expect(getButton(/^Check-ins on/)).toBeOnTheScreen();
  });

  it('closes the pause sheet', async () => {
    const phone = await openWalk();
    await pressButton('Pause');

    await pressHardwareBack(phone);

    expect(getButton(/^Check-ins on/)).toBeOnTheScreen();
  });

  it('closes a sheet that a check-in has covered and uncovered', async () => {
    const phone = await openWalk();
    await pressButton('Pause');
    await runAndRender(() => phone.standStill(120));
    await pressButton("I'm okay");

    await pressHardwareBack(phone);

    expect(getButton(/^Check-ins on/)).toBeOnTheScreen();
  });

  it('cancels a confirmation', async () => {
    const phone = await launchApp();
    await pressButton('Settings', 'Marta', 'Delete contact');

    await pressHardwareBack(phone);

    expect(queryHeading('Delete this contact?')).toBeNull();
    expect(phone.services.profile.getContact()).not.toBeNull();
  });

  it('returns from a capture preview to the viewfinder', async () => {
    const phone = await launchApp();
    await pressButton('Camera', 'Take photo');

    await pressHardwareBack(phone);

    expect(getButton('Take photo')).toBeOnTheScreen();
  });
});
