import { screen } from '@testing-library/react-native';
import { TEST_CONTACT } from '../builders';
import { getButton, launchApp, openWalk, pressButton, runAndRender } from '../renderApp';

describe('practice', () => {
  async function openPractice() {
    const phone = await launchApp();
    await pressButton('Settings', 'Practise a check-in', 'Start practice');
    return phone;
  }

  it('shows the real prompt, marked as a practice', async () => {
    const phone = await openPractice();

    await runAndRender(() => phone.wait(5));

    expect(screen.getByText('Practice: nobody is called')).toBeOnTheScreen();
    expect(screen.getByRole('timer', { name: '25 seconds left' })).toBeOnTheScreen();
  });

  it.each([
    ['"I\'m okay"', () => pressButton("I'm okay"), /On a real walk you would carry on/],
    ['"Call my contact"', () => pressButton('Call my contact'), /that button calls your contact/],
    ['a timeout', phone => runAndRender(() => phone.wait(30)), /^Time ran out/],
  ])('explains %s, and calls nobody', async (_, answerPrompt, explanation) => {
    const phone = await openPractice();

    await answerPrompt(phone);

    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(phone.ports.dialer.events).toEqual([]);
  });

  it('places the test call', async () => {
    const phone = await launchApp();

    await pressButton('Settings', 'Practise a check-in', 'Call Marta');

    expect(phone.ports.dialer.placedCalls).toEqual([TEST_CONTACT.phoneE164]);
  });

  it('is disabled during a walk', async () => {
    await openWalk();

    await pressButton(/^Check-ins on/, 'Practise a check-in');

    expect(getButton('Start practice')).toBeDisabled();
  });
});
