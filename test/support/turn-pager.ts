import Slider from '@react-native-community/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { wait } from './person';
import { nameOf } from './screen-reader';

const PAGE_SETTLES = 500;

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
  return screen.getAllByLabelText(/^Turn \d+ of \d+, /).map(nameOf);
}
