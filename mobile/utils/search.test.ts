import { matchesSearch } from './search';

it.each([
  ['sao paulo', true],
  [' BRAZIL  são ', true],
  ['', true],
  ['paulo chile', false],
])('for the search text %j returns %s', (searchText, expected) => {
  expect(matchesSearch('São Paulo, Brazil', searchText)).toBe(expected);
});
