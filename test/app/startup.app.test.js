import { screen } from '@testing-library/react-native';
import { createI18n } from '../../src/i18n/createI18n';
import { createPhone, launchApp, startApp } from '../support/launchApp';
import { press } from '../support/userActions';

const translateToArabic = createI18n('ar').t;
const createArabicPattern = (key) => new RegExp(`^\\u200f${translateToArabic(key)}$`);

test("the first launch preselects the phone's language", async () => {
  await launchApp({ language: 'fr-CA' });

  expect(screen.getByRole('radio', { name: 'Français' })).toBeChecked();
});

test('Arabic reloads once and onboarding continues in Arabic, although isRTL stays false', async () => {
  const app = await launchApp();
  await press('العربية');
  await press(createArabicPattern('common.continue'));

  await app.restart();

  expect(app.services.layoutDirection.reloadWithDirection.mock.calls).toEqual([[true]]);
  expect(screen.getByText(createArabicPattern('onboarding.dueDate.title'))).toBeOnTheScreen();
});

test('English on a right-to-left phone reloads to left-to-right', async () => {
  const layoutDirection = { isRightToLeft: () => true, reloadWithDirection: jest.fn() };
  await launchApp({ language: 'fa-IR', services: { layoutDirection } });

  await press('Continue');

  expect(layoutDirection.reloadWithDirection).toHaveBeenCalledWith(false);
});

test('a database that fails to open once is opened whole on retry', async () => {
  const phone = await createPhone({ scenario: 'typical' });
  phone.services.openDatabase = jest
    .fn(phone.services.openDatabase)
    .mockRejectedValueOnce(new Error('locked'));
  await startApp(phone);
  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();

  await press('Try again');

  expect(screen.getByText(/Tomorrow, 09:00/)).toBeOnTheScreen();
});
