import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { wait } from './person';

type View = ReactTestInstance;

const isNative = (view: View) => typeof view.type === 'string';
const isField = (view: View) => view.type === 'TextInput';
const isStop = (view: View) => isNative(view) && (view.props.accessible ?? isField(view));

export const nameOf = ({ props }: View): string => props['aria-label'] ?? props.accessibilityLabel;

export function roleOf(view: View): string | undefined {
  return isField(view) ? 'textbox' : (view.props.role ?? view.props.accessibilityRole);
}

/** A screen reader treats an accessible view as one thing, and never goes inside it. */
export function stopAround({ parent }: View): View | null {
  if (!parent) return null;
  return isStop(parent) ? parent : stopAround(parent);
}

/** All that answers a tap, typing or an action, on the screen or in the sheet that covers it. */
export function controls(): View[] {
  const sheet = screen.UNSAFE_root.findAll((view) => view.type === 'Modal').at(-1);
  return (sheet ?? screen.UNSAFE_root)
    .findAll(isNative)
    .filter((view) => isField(view) || view.props.onClick || view.props.onAccessibilityAction)
    .filter((view) => !isHiddenFromAccessibility(view));
}

/** Finds a control as swiping through the screen would: by what is spoken, not by what is shown. */
function swipeTo(name: string | RegExp): View {
  const stops = controls().filter((view) => isStop(view) && !stopAround(view));
  const found = stops.find((view) =>
    typeof name === 'string' ? nameOf(view) === name : name.test(nameOf(view)),
  );
  if (found) return found;
  throw new Error(`A screen reader finds no "${name}", only: ${stops.map(nameOf).join(' | ')}`);
}

/** A screen reader's double tap, which is one press. */
export async function activate(name: string | RegExp) {
  fireEvent.press(swipeTo(name));
  await wait();
}

export async function dictate(name: string, text: string) {
  fireEvent.changeText(swipeTo(name), text);
  await wait();
}

export async function swipe(direction: 'up' | 'down', name: string) {
  const actionName = direction === 'up' ? 'increment' : 'decrement';
  fireEvent(swipeTo(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await wait();
}
