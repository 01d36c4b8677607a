import { Alert } from 'react-native';
import { onPlatform } from '../../test/support/native-side';
import { ask } from './alert';

function askToReplace() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const answer = ask({
    title: 'This table is already here',
    choices: [
      { value: 'both', label: 'Keep both' },
      { value: 'replace', label: 'Replace', destructive: true },
    ],
    dismissLabel: 'Cancel',
  });
  const [, , buttons, options] = alert.mock.lastCall;
  const button = (label) => buttons.find(({ text }) => text === label);
  return { answer, labels: buttons.map(({ text }) => text), button, options };
}

test("gives the pressed button's value", async () => {
  const { answer, button } = askToReplace();
  button('Replace').onPress();
  expect(await answer).toBe('replace');
});

test('gives null for the dismiss button', async () => {
  const { answer, button } = askToReplace();
  button('Cancel').onPress();
  expect(await answer).toBeNull();
});

test('marks a destructive choice', () => {
  expect(askToReplace().button('Replace').style).toBe('destructive');
});

onPlatform('ios', () => {
  test('puts the likeliest choice first', () => {
    expect(askToReplace().labels).toEqual(['Keep both', 'Replace', 'Cancel']);
  });
});

onPlatform('android', () => {
  test('makes the likeliest choice the positive button, which is the last', () => {
    expect(askToReplace().labels).toEqual(['Cancel', 'Replace', 'Keep both']);
  });

  test('gives null for Back or a tap outside', async () => {
    const { answer, options } = askToReplace();
    options.onDismiss();
    expect(await answer).toBeNull();
  });
});
