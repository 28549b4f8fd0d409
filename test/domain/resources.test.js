import { getReadableResources } from '../../src/domain/resources';

const RESOURCES = [['de'], ['en'], ['ar'], ['ja'], ['en', 'ar']].map((languages) => ({ languages }));

test.each([
  ['zh-Hans', ['de', 'en', 'en,ar']],
  ['ar', ['de', 'en', 'ar', 'en,ar']],
  ['ja', ['de', 'en', 'ja', 'en,ar']],
])('%s offers pages in German, English and its own language', (language, expectedLanguages) => {
  const resources = getReadableResources(RESOURCES, language);

  expect(resources.map(({ languages }) => languages.join())).toEqual(expectedLanguages);
});
