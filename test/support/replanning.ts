import { screen } from '@testing-library/react-native';

/** The changes on the screen, as a screen reader says them. */
export function listedChanges(): string[] {
  return screen.queryAllByLabelText(/ → /).map(({ props }) => props['aria-label']);
}
