import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp';
import { enterQuery, launchLearn } from '../support/learnActions';
import { press } from '../support/userActions';

const HYPHENATED_TERM = 'Mutter\u00adschafts\u00adgeld';
const LARGE_TEXT_OPTIONS = { services: { getFontScale: () => 3 } };

async function searchTerm(options) {
  const phone = await launchLearn(['Glossary'], options);
  await enterQuery('Mutterschaftsgeld');
  return phone;
}

test('with large text, a long German word is found and may break between its parts', async () => {
  await searchTerm(LARGE_TEXT_OPTIONS);

  expect(screen.getAllByText(new RegExp(HYPHENATED_TERM))[0].props.android_hyphenationFrequency).toBe(
    'normal',
  );
});

test('with regular text, no soft hyphen is added', async () => {
  await searchTerm();

  expect(screen.getAllByText(/Mutterschaftsgeld/)).not.toHaveLength(0);
  expect(screen.queryAllByText(/\u00ad/)).toHaveLength(0);
});

test('speech gets the word without soft hyphens', async () => {
  const { services } = await searchTerm(LARGE_TEXT_OPTIONS);

  await press(/^Listen/, { index: 0 });

  expect(services.speech.speak.mock.calls[0][0]).toMatch(/Mutterschaftsgeld$/);
});

test('with large text, long German words on a tab may break too', async () => {
  await launchApp({ scenario: 'typical', language: 'de', ...LARGE_TEXT_OPTIONS });

  expect(screen.queryAllByText(/\u00ad/)).not.toHaveLength(0);
});
