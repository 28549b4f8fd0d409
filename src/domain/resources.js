/** Every reader is offered pages in these languages, besides those in the app's language. */
const COMMON_LANGUAGES = ['de', 'en'];

/** Returns the records of `resources` whose page exists in German, English or `language`. */
export function getReadableResources(resources, language) {
  const readableLanguages = [...COMMON_LANGUAGES, language];
  return resources.filter(({ languages }) => languages.some((code) => readableLanguages.includes(code)));
}
