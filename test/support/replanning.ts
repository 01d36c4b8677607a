import { screen } from '@testing-library/react-native';
import { nameOf } from './screen-reader';

/** The changes on the screen, as a screen reader says them. */
export function listedChanges(): string[] {
  return screen.queryAllByLabelText(/ → /).map(nameOf);
}
