import { exceededLimit } from './group-data';

test.each([
  [500, 300, null],
  [501, 0, 'members'],
  [0, 301, 'tables'],
])('with %i members and %i tables, the limit passed is %s', (members, tables, limit) => {
  expect(exceededLimit({ members: new Array(members), tables: new Array(tables) })).toBe(limit);
});
