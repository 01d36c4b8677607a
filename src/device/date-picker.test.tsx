import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { onPlatform } from '../../test/support/native-side';
import { phoneDevice } from './phone-device';

const TODAY = new Date(2026, 6, 18);
const FESTIVAL = new Date(2026, 7, 1);

const onPick = jest.fn();
const onCancel = jest.fn();
beforeEach(() => jest.clearAllMocks());

const picker = () => (
  <phoneDevice.DateTimePicker
    mode="date"
    label="Event date"
    initial={new Date(TODAY)}
    doneLabel="Done"
    cancelLabel="Cancel"
    onPick={(date) => onPick(date)}
    onCancel={onCancel}
  />
);

onPlatform('ios', () => {
  function choose(date) {
    const nativeEvent = { timestamp: date.getTime() };
    fireEvent(screen.getByLabelText('Event date'), 'change', { nativeEvent });
  }

  test('Done gives the chosen day', () => {
    render(picker());
    choose(FESTIVAL);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onPick.mock.calls).toEqual([[FESTIVAL]]);
  });

  test('Done gives the day that was shown when none is chosen', () => {
    render(picker());
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onPick).toHaveBeenCalledWith(TODAY);
  });

  test('Cancel drops the chosen day', () => {
    render(picker());
    choose(FESTIVAL);
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    expect(onCancel).toHaveBeenCalled();
    expect(onPick).not.toHaveBeenCalled();
  });
});

onPlatform('android', () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open');
  const dismiss = jest.spyOn(DateTimePickerAndroid, 'dismiss');

  test('gives the day chosen in the dialog', async () => {
    mockAndroidDialogDateChange(FESTIVAL);
    render(picker());
    await waitFor(() => expect(onPick).toHaveBeenCalledWith(FESTIVAL));
  });

  test('cancels when the dialog is dismissed', async () => {
    mockAndroidDialogDismissal();
    render(picker());
    await waitFor(() => expect(onCancel).toHaveBeenCalled());
  });

  test('leaves the open dialog alone when its screen is drawn again', () => {
    render(picker());
    screen.rerender(picker());
    expect(open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog when its screen goes', () => {
    render(picker());
    screen.unmount();
    expect(dismiss).toHaveBeenCalledWith('date');
  });
});
