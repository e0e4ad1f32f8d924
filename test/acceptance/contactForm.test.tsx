import { screen } from '@testing-library/react-native';
import {
  enterText,
  getButton,
  getHeading,
  launchApp,
  openWalk,
  pressButton,
  runAndRender,
} from '../renderApp';

async function openEmptyForm() {
  const phone = await launchApp({ contact: null });
  await pressButton('Add');
  return phone;
}

async function submitContact(name, phoneNumber) {
  enterText('Name', name);
  enterText('Phone number', phoneNumber);
  await pressButton('Save contact');
}

describe('the contact form', () => {
  it.each([
    ['612 34 56 78', '+34612345678'],
    ['612.345.678', '+34612345678'],
    ['0034612345678', '+34612345678'],
    ['(+34) 612-345-678', '+34612345678'],
    ['\u202A+34 612\u00A0345\u200E 678\u202C', '+34612345678'],
    ['+44 7400 123456', '+447400123456'],
  ])('saves %j and calls it as %s', async (typedNumber, expectedNumber) => {
    const phone = await openEmptyForm();

    await submitContact('Lucía', typedNumber);
    await pressButton('Call Lucía');

    expect(phone.ports.dialer.placedCalls).toEqual([expectedNumber]);
  });

  it.each([
    ['Lucía', '112', /^112 can't be your contact/],
    ['Lucía', '016', /^Short service numbers/],
    ['Lucía', '806123456', /premium-rate/],
    ['Lucía', '61234', /too short/],
    ['Lucía', '', /^Enter a phone number/],
    ['  ', '612345678', /^Enter a name/],
  ])('refuses %j, %j with its own message, and keeps the text', async (name, number, message) => {
    const phone = await openEmptyForm();

    await submitContact(name, number);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Name').props.value).toBe(name);
    expect(screen.getByLabelText('Phone number').props.value).toBe(number);
    expect(phone.services.profile.getContact()).toBeNull();
  });

  it('clears an error when she edits its field', async () => {
    await openEmptyForm();
    await submitContact('Lucía', '112');

    enterText('Phone number', '6');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports a failed save, and saves the same text on the next try', async () => {
    const phone = await openEmptyForm();
    phone.ports.keyValueStore.failure = 'writes';
    await submitContact('Lucía', '612345678');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save/);

    phone.ports.keyValueStore.failure = null;
    await pressButton('Save contact');

    expect(getButton('Call Lucía')).toBeOnTheScreen();
  });
});

describe('leaving the form', () => {
  async function leaveEditedForm() {
    await launchApp();
    await pressButton('Settings', 'Marta');
    enterText('Name', 'Lucía');
    await pressButton('Back');
    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  }

  it('asks nothing with no edit', async () => {
    await launchApp();

    await pressButton('Settings', 'Marta', 'Back');

    expect(getHeading('Settings')).toBeOnTheScreen();
  });

  it('keeps an edit on "Keep editing"', async () => {
    await leaveEditedForm();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lucía');
  });

  it('keeps the stored contact on Discard', async () => {
    await leaveEditedForm();

    await pressButton('Discard');

    expect(getHeading('Settings')).toBeOnTheScreen();
    expect(getButton('Marta')).toBeOnTheScreen();
  });
});

describe('during a walk', () => {
  async function openFormDuringWalk() {
    const phone = await openWalk();
    await pressButton(/^Check-ins on/, 'Marta');
    return phone;
  }

  it('calls the edited number on the next timeout', async () => {
    const phone = await openFormDuringWalk();

    await submitContact('Lucía', '699 000 111');
    await runAndRender(() => phone.standStill(150));

    expect(phone.ports.dialer.placedCalls).toEqual(['+34699000111']);
  });

  it('calls nobody after the contact is deleted', async () => {
    const phone = await openFormDuringWalk();

    await pressButton('Delete contact', 'Delete', 'Back');
    expect(screen.getByText('Alarm only, nobody to call')).toBeOnTheScreen();

    await runAndRender(() => phone.standStill(150));
    expect(phone.ports.dialer.events).toEqual([]);
  });

  it('keeps typed text through a check-in', async () => {
    const phone = await openFormDuringWalk();
    enterText('Name', 'Lucía');

    await runAndRender(() => phone.standStill(120));
    await pressButton("I'm okay");

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lucía');
  });
});

describe.each(['A&B <3 {{time}} $t(x)', '$t(common.back) $& 🌙'])('the name %j', name => {
  it('shows as typed on Home, the prompt and the escalation screen', async () => {
    const phone = await openEmptyForm();

    await submitContact(name, '612345678');
    expect(getButton(`Call ${name}`)).toBeOnTheScreen();

    await pressButton('Start');
    await runAndRender(() => phone.standStill(120));
    expect(screen.getByText(`If you don't answer, we'll call ${name}.`)).toBeOnTheScreen();

    await runAndRender(() => phone.standStill(30));
    expect(getHeading(/^Call to/)).toHaveTextContent(`Call to ${name} started at`, {
      exact: false,
    });
  });
});
