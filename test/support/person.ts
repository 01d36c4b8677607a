import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

type Name = string | RegExp;

const PRESSABLE_ROLE = /^(button|link|tab|checkbox|radio|switch|menuitem)$/;

/** Long enough for the answer to a press to be painted. */
export const TWO_FRAMES = 32;

/** Lets time pass for the app's timers and animations. The phone's clock stays where it is. */
export async function wait(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Waits for a control, found by its label or by a text on it, and presses it. */
export async function press(name: Name) {
  await userEvent.press(await screen.findByRole(PRESSABLE_ROLE, { name }));
  await wait(TWO_FRAMES);
}

/** Unlike `press`, this lets no time pass, so work that runs in slices stays at its first pause. */
export async function tap(label: Name) {
  await act(async () => fireEvent.press(screen.getByLabelText(label)));
}

/** Presses twice before the screen has had time to change. */
export async function doublePress(name: Name) {
  const control = await screen.findByRole(PRESSABLE_ROLE, { name });
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await wait(TWO_FRAMES);
}

/** Replaces a field's text, then leaves the field. */
export async function type(label: Name, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
  await wait();
}

/** Performs a screen reader's action, such as "increment", on the control with this label. */
export async function performAction(label: Name, actionName: string) {
  const control = await screen.findByLabelText(label);
  fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
  await wait();
}

/** The header's back button, the edge swipe or Android's back. */
export async function goBack() {
  await act(async () => router.back());
  await wait();
}
