import { act, fireEvent, screen } from '@testing-library/react-native';
import { getRecord } from '../../src/data/content';
import { createI18n } from '../../src/i18n/createI18n';
import { advanceTime, launchApp } from '../support/launchApp';
import { enterQuery, launchLearn, SEARCH_LABEL } from '../support/learnActions';
import { openTab, press } from '../support/userActions';

const removeDirectionMarks = (text) => text.replace(/[\u200f\u2066-\u2069]/g, '').trim();
const getArabicText = (text) => screen.getByText(text, { normalizer: removeDirectionMarks });

async function pressArabicText(text) {
  fireEvent.press(getArabicText(text));
  await advanceTime();
}

test('acceptance check 11: Arabic mirrors the layout, and the glossary pairs German with Arabic', async () => {
  const { t } = createI18n('ar');
  const { services } = await launchApp({ scenario: 'typical' });
  await openTab('Me');
  for (const name of ['Settings', 'Language', 'العربية']) await press(name);
  await press(t('common.back'));
  await press(t('common.back'));
  await pressArabicText(t('common.tabs.Learn'));
  await pressArabicText(t('learn.sections.glossary.title'));

  expect(services.layoutDirection.reloadWithDirection.mock.calls).toEqual([[true]]);
  expect(screen.root).toHaveStyle({ direction: 'rtl' });
  expect(getArabicText('die Hebamme')).toBeOnTheScreen();
  expect(getArabicText(getRecord('glossary', 'hebamme', 'ar').explanation)).toHaveStyle({
    writingDirection: 'rtl',
  });
});

test('acceptance check 12: offline, an official link shows the message and the app stays usable', async () => {
  const { services } = await launchLearn(['Official resources']);
  await act(async () => services.connectivity.setOnline(false));

  await press(getRecord('resources', 'prenatal-care-en', 'en').title);

  expect(screen.getByText('No connection; link will open when online')).toBeOnTheScreen();
  expect(services.linkOpener.openWebPage).not.toHaveBeenCalled();
  await press('Back');
  await press('Glossary');
  expect(screen.getByText('die Hebamme')).toBeOnTheScreen();
});

describe('articles', () => {
  test('an article shows its summary, tasks, terms, links and sources', async () => {
    await launchLearn(['Care explained', 'Who does what']);

    const { summary } = getRecord('articles', 'who-does-what', 'en');
    for (const text of [summary, 'Find a midwife', 'German words to know', 'Official links', /Facts as of/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test.each([
    ['Care explained', 'who-does-what', 'Your midwife visits mother and baby at home.'],
    ['Care explained', 'checkup-rhythm', 'Weeks 8–11, 18–21, 28–31'],
    ['Care explained', 'ultrasound-measurements', 'The head, seen from above'],
    ['Work and benefits', 'leave-and-benefits', 'Partner: from the birth, up to 3 years'],
  ])('%s: the diagram of %s states "%s" as text', async (sectionTitle, articleId, expectedText) => {
    await launchLearn([sectionTitle, getRecord('articles', articleId, 'en').title]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test('a Mutterpass field is explained on tap', async () => {
  await launchLearn(['Your Mutterpass', 'RR']);

  expect(screen.getByText(getRecord('glossary', 'rr', 'en').fullForm)).toBeOnTheScreen();
});

test('the phrases can be narrowed to one situation', async () => {
  await launchLearn(['Phrases']);

  fireEvent.press(screen.getByRole('radio', { name: 'At the practice' }));
  await advanceTime();

  expect(screen.getByText('Ich möchte erst darüber nachdenken.')).toBeOnTheScreen();
  expect(screen.queryByText('Sprechen Sie Englisch?')).toBeNull();
});

describe('glossary', () => {
  test('a recycled row does not keep the speech state of its earlier term', async () => {
    const speech = { speak: jest.fn(() => new Promise(() => {})), stop: jest.fn() };
    await launchLearn(['Glossary'], { services: { speech } });
    await enterQuery('Apostille');
    fireEvent.press(screen.getAllByLabelText('Listen in German')[0]);
    await advanceTime();
    expect(speech.speak).toHaveBeenCalledWith('die Apostille', 'de');

    await enterQuery('Apgar');

    expect(screen.queryByLabelText('Stop')).toBeNull();
    expect(speech.stop).toHaveBeenCalled();
  });

  test('a filter without results offers the same query over all content', async () => {
    await launchLearn(['Glossary']);
    await enterQuery('tartare');

    await press('Search everything');

    expect(screen.getByText('Steak tartare')).toBeOnTheScreen();
  });
});

describe('foods', () => {
  test('a query finds a food outside the selected category', async () => {
    await launchLearn(['Food and drink', 'Drinks']);

    await enterQuery('doener');

    expect(screen.getByText('Doner and shawarma')).toBeOnTheScreen();
    expect(screen.getByText('Only heated through')).toBeOnTheScreen();
    expect(screen.getByText('Based on the guidance for similar foods')).toBeOnTheScreen();
  });

  test('an unknown food is not presented as safe', async () => {
    await launchLearn(['Food and drink']);

    await enterQuery('Xylofon');

    expect(screen.getByText(/not automatically safe/)).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('a result opens its screen', async () => {
    await launchLearn([SEARCH_LABEL]);
    await enterQuery('find a midwife');

    await press('Find a midwife');

    expect(screen.getByText('Mark as done')).toBeOnTheScreen();
  });

  test('a week is found by its headline', async () => {
    await launchLearn([SEARCH_LABEL]);

    await enterQuery('halfway');

    expect(screen.getByText('Week 20: Halfway there')).toBeOnTheScreen();
  });

  test('a query without results is quoted as typed', async () => {
    await launchLearn([SEARCH_LABEL]);

    await enterQuery('<b>{{x}} $t(a) xylofon');

    expect(screen.getByText('Nothing found for “<b>{{x}} $t(a) xylofon”')).toBeOnTheScreen();
  });
});

describe('after a loss', () => {
  const ENDED = { scenario: 'ended' };

  test('Learn has no week card', async () => {
    await launchLearn([], ENDED);

    expect(screen.getByText('Care explained')).toBeOnTheScreen();
    expect(screen.queryByText('Baby development')).toBeNull();
  });

  test.each([
    ['find a midwife', 'Find a midwife'],
    ['halfway', 'Week 20: Halfway there'],
  ])('the query "%s" does not find "%s"', async (query, hiddenTitle) => {
    await launchLearn([SEARCH_LABEL], ENDED);

    await enterQuery(query);

    expect(screen.queryByText(hiddenTitle)).toBeNull();
  });

  test('the ultrasound diagram has no baby picture', async () => {
    await launchLearn(['Care explained', 'Ultrasound measurements explained'], ENDED);

    expect(screen.getByText('The head, seen from above')).toBeOnTheScreen();
    expect(screen.queryByText('Arm and leg')).toBeNull();
  });
});
