import { aTable } from '../../test/support/builders';
import { toPlayers } from './players';

function keptApartFromAoi(forbiddenPairs) {
  const table = aTable([{ bell: ['Aoi', 'Ben'] }], { rules: { forbiddenPairs } });
  const aoi = toPlayers(table.memberSnapshot, table.rules, table.turns).get('Aoi');
  return aoi.keptApartFrom.map(({ id }) => id);
}

test('a pair that is listed twice counts once', () => {
  const pairs = [
    ['Aoi', 'Ben'],
    ['Ben', 'Aoi'],
  ];

  expect(keptApartFromAoi(pairs)).toEqual(['Ben']);
});

test('nobody is kept apart from themselves', () => {
  expect(keptApartFromAoi([['Aoi', 'Aoi']])).toEqual([]);
});
