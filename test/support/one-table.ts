import type { RotationTable } from '../../src/domain/table';
import { aMember } from './builders';
import { launchApp, savedData } from './launch-app';
import type { TestPhone } from './test-phone';

/** Opens one of a table's screens, such as "/edit?turn=1", with its people as the members. */
export function openTable(table: RotationTable, path = '') {
  const members = table.memberSnapshot.map((person) => aMember(person.name, person));
  return launchApp({ members, tables: [table], at: `/tables/${table.id}${path}` });
}

/** For a phone that holds just one. */
export async function savedTable(phone: TestPhone): Promise<RotationTable> {
  return (await savedData(phone)).tables[0];
}

/** Who is in each slot of each turn. */
export async function savedLineUps(phone: TestPhone) {
  const { turns } = await savedTable(phone);
  return turns.map((turn) => turn.slots.map((slot) => slot.memberId));
}
