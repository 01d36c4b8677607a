import { act } from '@testing-library/react-native';
import { setTextSize } from '../support/display';
import { EVERY_SCREEN } from '../support/every-screen';
import { controls, nameOf, roleOf, stopAround } from '../support/screen-reader';

/** A stepper's buttons are for fingers. A screen reader swipes the adjustable view around them. */
function isOutOfReach(control) {
  const parent = stopAround(control);
  return parent !== null && roleOf(parent) !== 'adjustable';
}

function faultsOf(control): string[] {
  const name = nameOf(control);
  if (!name) return [`a ${roleOf(control)} has no name`];
  if (!roleOf(control)) return [`"${name}" has no role`];
  return isOutOfReach(control) ? [`"${name}" is inside an accessible view`] : [];
}

describe.each(EVERY_SCREEN)('%s', (_name, open) => {
  test('a screen reader can reach every control, and say its name and role', async () => {
    await open();

    expect(controls()).not.toHaveLength(0);
    expect(controls().flatMap(faultsOf)).toEqual([]);
  });

  test('the layout for 200% text has the same controls', async () => {
    await open();
    const usual = controls().map(nameOf).sort();

    act(() => setTextSize(2));

    expect(controls().map(nameOf).sort()).toEqual(usual);
  });
});
