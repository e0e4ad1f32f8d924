import { describeTimeout } from './checkInText';
import { createI18n } from './createI18n';

const { t } = createI18n('en');

describe('describeTimeout during a phone call', () => {
  it('says that the call to the contact follows', () => {
    expect(describeTimeout(t, 'Marta', 'automatic', true)).toBe(
      "You're on a call. We'll wait for it to end before calling Marta.",
    );
  });

  it.each([
    ['tap_required', /wait for it to end\..*Calling Marta needs a tap\.$/],
    ['unavailable', /wait for it to end\..*Airplane mode stops the call to Marta\.$/],
  ] as const)('promises no call when the capability is %s', (capability, expectedText) => {
    expect(describeTimeout(t, 'Marta', capability, true)).toMatch(expectedText);
  });
});

it.each([
  ['en', '1 second left'],
  ['es', 'Queda 1 segundo'],
] as const)('counts the last second in the singular in %s', (language, expectedText) => {
  expect(createI18n(language).t('checkIn.secondsLeft', { count: 1 })).toBe(expectedText);
});
