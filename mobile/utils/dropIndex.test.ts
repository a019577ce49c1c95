import { findDropIndex } from './dropIndex';

const ROW_HEIGHTS = [60, 300, 60, 60];

test.each([
  ['short of a tall row’s middle', 0, 149, 0],
  ['past a tall row’s middle', 0, 151, 1],
  ['past two rows', 0, 331, 2],
  ['upward past one row', 3, -31, 2],
  ['beyond the end', 1, 1000, 3],
  ['beyond the start', 2, -1000, 0],
])('finds the index of a row dragged %s', (_name, fromIndex, offset, expected) => {
  expect(findDropIndex(ROW_HEIGHTS, fromIndex, offset)).toBe(expected);
});
