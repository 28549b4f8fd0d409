const fs = require('node:fs');
const path = require('node:path');
const findShippedPackages = require('./findShippedPackages');

const NODE_MODULES_DIRECTORY = path.resolve(__dirname, '../../node_modules');
const LICENCE_FILE_NAME = /^licen[cs]e(\.md|\.txt|-mit(\.txt)?)?$/i;
/** The lookahead skips wrapped sentences of the terms, and Apache's unfilled template. */
const COPYRIGHT_LINE = /^(Copyright (?!Holder|and |[[{]yyyy)|©)/;
const TITLE_LINE =
  /^[#(\s]*((The )?(MIT |ISC )?Licen[cs]e( \(MIT\))?|MIT|All rights reserved\.?)[):\s]*$|^[-=]+$/i;
const APACHE_APPENDIX = /END OF TERMS AND CONDITIONS[^]*/;

/** The standard text for a package that names its licence but ships no licence file. */
const STANDARD_TEXT_PATHS = {
  '(MIT OR GPL-2.0)': 'react/LICENSE',
  ISC: 'intl-pluralrules/LICENSE',
  MIT: 'react/LICENSE',
  'Apache-2.0': '@playwright/test/LICENSE',
};

function readModuleFile(...pathSegments) {
  return fs.readFileSync(path.resolve(NODE_MODULES_DIRECTORY, ...pathSegments), 'utf8');
}

/** Splits a licence file into its copyright lines and its terms, with one line for each paragraph. */
function parseLicenceFile(contents) {
  const splitLines = (text) => text.split('\n').map((line) => line.trim());
  const paragraphs = splitLines(contents.replace(APACHE_APPENDIX, ''))
    .filter((line) => !COPYRIGHT_LINE.test(line) && !TITLE_LINE.test(line))
    .join('\n')
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return {
    copyright: splitLines(contents).filter((line) => COPYRIGHT_LINE.test(line)),
    text: paragraphs.filter(Boolean).join('\n'),
  };
}

function createStandardNotice(name, licence, author) {
  if (!STANDARD_TEXT_PATHS[licence])
    throw new Error(`${name} has no licence file; add a text for ${licence}.`);
  const { text } = parseLicenceFile(readModuleFile(STANDARD_TEXT_PATHS[licence]));
  return { name, licence, copyright: author ? [`Copyright ${author}`] : [], text };
}

function createLibraryNotice({ directory, manifest: { name, license: licence, author } }) {
  const fileName = fs.readdirSync(directory).find((candidate) => LICENCE_FILE_NAME.test(candidate));
  if (!fileName) return createStandardNotice(name, licence, author?.name ?? author);
  const { copyright, text } = parseLicenceFile(readModuleFile(directory, fileName));
  // The licence file decides: react-native-ble-plx names MIT in its manifest, but ships the Apache licence.
  return { name, licence: text.startsWith('Apache License') ? 'Apache-2.0' : licence, copyright, text };
}

function createFontNotices() {
  const rubikLicence = readModuleFile('@expo-google-fonts/rubik/LICENSE_FONT');
  return [
    // @expo/vector-icons ships this font without its licence.
    createStandardNotice('Material Design Icons', 'Apache-2.0', 'Pictogrammers'),
    { name: 'Rubik', licence: 'OFL-1.1', ...parseLicenceFile(rubikLicence) },
  ];
}

/** Returns `{ fonts, libraries, texts }`. A notice's `textIndex` points into `texts`, which has no duplicates. */
module.exports = function buildLicences() {
  const texts = [];
  const normalizeText = (text) => text.toLowerCase().replace(/[^a-z0-9]/g, '');

  function replaceTextWithIndex({ text, ...notice }) {
    const existingIndex = texts.findIndex((candidate) => normalizeText(candidate) === normalizeText(text));
    return { ...notice, textIndex: existingIndex >= 0 ? existingIndex : texts.push(text) - 1 };
  }

  return {
    fonts: createFontNotices().map(replaceTextWithIndex),
    libraries: findShippedPackages().map(createLibraryNotice).map(replaceTextWithIndex),
    texts,
  };
};
