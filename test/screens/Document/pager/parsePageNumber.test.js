import { parsePageNumber } from '../../../../src/screens/Document/pager/parsePageNumber';

test.each([
  ['1', 1],
  [' 412 ', 412],
  ['600', 600],
])('"%s" is page %i', (text, expected) => {
  expect(parsePageNumber(text, 600)).toBe(expected);
});

test.each(['0', '601', 'abc', '', '-3', '4.5', '1e2', '0x10'])(
  '"%s" is refused',
  text => {
    expect(parsePageNumber(text, 600)).toBeNull();
  },
);
