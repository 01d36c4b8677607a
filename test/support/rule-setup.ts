import { screen } from '@testing-library/react-native';
import type { Member } from '../../src/domain/member';
import type { RotationTable } from '../../src/domain/table';
import { launchApp, savedData } from './launch-app';
import { performAction, press, type } from './person';
import type { TestPhone } from './test-phone';

/** Opens Rule setup for a new table, and gives it a title. */
export async function startTable(members: Member[], tables: RotationTable[] = []) {
  const { phone } = await launchApp({ members, tables, at: '/tables/new' });
  await type('Title', 'New one');
  return phone;
}

/** Steps each stepper, named by its label, to a number. */
export async function setSteppers(values: Record<string, number>) {
  for (const [label, wanted] of Object.entries(values)) {
    const stepper = screen.getByLabelText(label);
    const distance = wanted - Number(stepper.props.accessibilityValue.text);
    for (let step = 0; step < Math.abs(distance); step++) {
      await performAction(label, distance > 0 ? 'increment' : 'decrement');
    }
  }
}

export async function keepApart(first: string, second: string) {
  await press('Forbidden pairs');
  await press('Add a pair');
  await press(first);
  await press(second);
  await press('Keep them apart');
}

/** Presses Generate, and gives the table as it was saved. */
export async function generate(phone: TestPhone): Promise<RotationTable> {
  await press('Generate');
  return (await savedData(phone)).tables.find(({ title }) => title === 'New one');
}

export function playersByTurn({ turns }: RotationTable): string[][] {
  return turns.map(({ slots }) => slots.flatMap(({ memberId }) => memberId ?? []));
}

export function backToBack(table: RotationTable): string[] {
  return playersByTurn(table).flatMap((players, turn, all) =>
    players.filter((id) => all[turn + 1]?.includes(id)),
  );
}

/** From Table edit, where Generate leads. */
export async function openStatistics() {
  await press('Done');
  await press('More');
  await press('Statistics');
}
