import { createI18n } from './createI18n';

describe('createI18n', () => {
  it.each(['A&B <3', '{{time}}', '{{name}}', '{{- time}}', '$t(common.back)', '$& $1', 'Iñaki 🌙'])(
    'inserts the value %j as it is',
    name => {
      const text = createI18n('en').t('escalation.placedTitle', { name, time: '23:05' });

      expect(text).toBe(`Call to ${name} started at 23:05`);
    },
  );

  it.each([
    [1, '1 thing to fix'],
    [2, '2 things to fix'],
  ])('selects the plural form for %i without Intl.PluralRules', (count, expectedText) => {
    expect(createI18n('en').t('setup.problems', { count })).toBe(expectedText);
  });
});
