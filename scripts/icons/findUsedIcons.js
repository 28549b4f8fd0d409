const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const SOURCE_DIRECTORY = path.join(__dirname, '..', '..', 'src');
const FAMILY_DIRECTORY = path.join(
  path.dirname(require.resolve('@expo/vector-icons/package.json')),
  'build/vendor/react-native-vector-icons',
);

const FULL_FONT_PATH = path.join(FAMILY_DIRECTORY, 'Fonts/MaterialCommunityIcons.ttf');
const FULL_GLYPH_MAP = require(path.join(FAMILY_DIRECTORY, 'glyphmaps/MaterialCommunityIcons.json'));

/** Returns `{ [iconName]: codePoint }` for every string literal in the code and content indexes that names an icon. */
function findUsedIcons() {
  const literals = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') || fileName.endsWith('index.json'))
    .flatMap(
      (fileName) =>
        readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ??
        [],
    );
  const iconNames = literals.filter((literal) => Object.hasOwn(FULL_GLYPH_MAP, literal)).sort();
  return Object.fromEntries(iconNames.map((name) => [name, FULL_GLYPH_MAP[name]]));
}

module.exports = { findUsedIcons, FULL_FONT_PATH, FULL_GLYPH_MAP };
