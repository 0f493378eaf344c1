import { createI18n } from '../../../src/localization/createI18n';
import { formatNumber } from '../../../src/utils/formatNumber';

test.each([
  ['en', '10,000.5'],
  ['es', '10.000,5'],
  ['uk', '10\u00a0000,5'],
])('a number has the separators of %s', (language, expectedText) => {
  expect(formatNumber(10_000.5, language)).toBe(expectedText);
});

test('strings with different values share one number format', () => {
  const { t } = createI18n();
  t('assignments:outOf', { maxScore: 1 });
  const createFormat = jest.spyOn(Intl, 'NumberFormat');
  expect(t('assignments:outOf', { maxScore: 10_000 })).toBe('/ 10,000');
  expect(createFormat).not.toHaveBeenCalled();
});
