import glyphMap from '../../assets/icons/glyphMap.json';
import { findUsedIcons } from '../../scripts/icons/findUsedIcons';

test('the icon font has every icon in use (`npm run icons` rebuilds it)', () => {
  expect(Object.keys(findUsedIcons()).filter((name) => !(name in glyphMap))).toEqual([]);
});
