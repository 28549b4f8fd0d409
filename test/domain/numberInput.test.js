import { parseDecimalInput } from '../../src/domain/numberInput';

test.each([
  '68,4',
  '68.4',
  '٦٨٫٤',
  '٦٨،٤',
  '۶۸٫۴',
  '６８．４',
  '６８，４',
  '68。4',
  '６８、４',
  ' 68.4\u00a0',
  '\u200f68.4',
  '068.40',
])('%j is read as 68.4', (text) => {
  expect(parseDecimalInput(text)).toBe(68.4);
});

test.each([
  '',
  ' ',
  '.',
  '68,4,1',
  '1.068,4',
  '68 4',
  '68,',
  '68.4 kg',
  '6e1',
  '0x44',
  'Infinity',
  '68²',
  '٦٨٬٤',
  '68\n4',
])('%j is not exactly one decimal number', (text) => {
  expect(parseDecimalInput(text)).toBeNull();
});

test('further decimals are kept, not truncated', () => {
  expect(parseDecimalInput('68.45')).toBe(68.45);
});
