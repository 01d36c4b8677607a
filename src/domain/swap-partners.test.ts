import { aMember, aTable } from '../../test/support/builders';
import { swapPartnersFor } from './swap-partners';

const FIRST_SLOT = { turn: 0, slot: 0 };

describe('swap partners', () => {
  test('leave out a turn that the member already plays', () => {
    const table = aTable([{ drum: ['Aoi'] }, { drum: ['Aoi', 'Ben'] }, { drum: ['Chie'] }]);
    expect(swapPartnersFor(table, FIRST_SLOT)).toMatchObject([{ memberId: 'Chie' }]);
  });

  test('put a harmless swap before an earlier one that breaks a rule', () => {
    const table = aTable([{ drum: ['Aoi'] }, { bell: ['Ben'] }, { bell: ['Chie'] }], {
      members: [aMember('Aoi'), aMember('Ben', { roles: ['bell'] }), aMember('Chie')],
    });
    expect(swapPartnersFor(table, FIRST_SLOT)).toMatchObject([
      { memberId: 'Chie', objections: [] },
      { memberId: 'Ben', objections: [{ memberId: 'Ben', rule: 'lacksSkill' }] },
    ]);
  });

  test('of an empty slot are only filled slots', () => {
    const table = aTable([{ drum: [null] }, { drum: [null] }, { drum: ['Aoi'] }]);
    expect(swapPartnersFor(table, FIRST_SLOT)).toMatchObject([{ memberId: 'Aoi' }]);
  });
});
