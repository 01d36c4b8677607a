import Slider from '@react-native-community/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { RotationTable } from '../../src/domain/table';
import { aMember } from './builders';
import { launchApp, savedData } from './launch-app';
import { wait } from './person';
import type { TestPhone } from './test-phone';

const PAGE_SETTLES = 500;

/** Opens one of a table's screens, such as "/edit?turn=1", with its people as the members. */
export function openTable(table: RotationTable, path = '') {
  const members = table.memberSnapshot.map((person) => aMember(person.name, person));
  return launchApp({ members, tables: [table], at: `/tables/${table.id}${path}` });
}

export const pageSettles = () => wait(PAGE_SETTLES);

/** `turn` is as people see it, from 1. */
export async function dragSliderTo(turn: number) {
  fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', turn);
  await pageSettles();
}

/** A negative distance is to the left, towards later turns. A flick has a speed at its end. */
export async function dragPageBy(translationX: number, velocityX = 0) {
  const nativeEvent = { layout: Dimensions.get('window') };
  fireEvent(screen.getByTestId('carousel-content-container'), 'layout', { nativeEvent });
  await act(async () =>
    fireGestureHandler(getByGestureTestId('rnrc-gesture-handler'), [
      { state: State.BEGAN, translationX: 0, velocityX: 0 },
      { state: State.ACTIVE, translationX: 0, velocityX: 0 },
      { state: State.ACTIVE, translationX, velocityX: 0 },
      { state: State.END, translationX, velocityX },
    ]),
  );
  await pageSettles();
}

/** What a screen reader says for each slot that it can reach. */
export function spokenSlots(): string[] {
  return screen
    .getAllByLabelText(/^Turn \d+ of \d+, /)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

/** Who is in each slot of each turn of the one saved table. */
export async function savedLineUps(phone: TestPhone) {
  const { tables } = await savedData(phone);
  return tables[0].turns.map((turn) => turn.slots.map((slot) => slot.memberId));
}
