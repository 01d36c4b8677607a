import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { calendarDayOf, localDate, timeOfDayOf } from '../domain/calendar';
import { useApp } from '../state/app-context';
import { Field, InputBox, type FieldWords } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { SPACE } from './theme';
import { Touchable } from './touchable';
import { useStrings } from './use-strings';
import { useTheme } from './use-theme';

type Props = FieldWords & {
  /** With "date" the value is a `CalendarDay`, and with "time" a `TimeOfDay`. */
  mode: 'date' | 'time';
  value: string | null;
  onChange(value: string | null): void;
};

/** An optional day or time, chosen with the system's picker. */
export function DateField({ mode, value, onChange, ...words }: Props) {
  const { device } = useApp();
  const { colors, scheme } = useTheme();
  const { common, language } = useStrings();
  const [openAt, setOpenAt] = useState<Date | null>(null);
  // A tapped file can bring the Import sheet to the front while the picker is open.
  const isInFront = useIsFocused();
  if (openAt && !isInFront) setOpenAt(null);
  const shown = value && mode === 'date' ? common.day(value) : (value ?? common.notSet);

  function valueAsDate(): Date {
    if (value === null) return device.now();
    return mode === 'date' ? localDate(value) : localDate(calendarDayOf(device.now()), value);
  }

  function toggle() {
    Keyboard.dismiss();
    setOpenAt(openAt ? null : valueAsDate());
  }

  function change(next: string | null) {
    setOpenAt(null);
    onChange(next);
  }

  return (
    <Field {...words}>
      <InputBox>
        <Touchable label={words.label} aria-valuetext={shown} onPress={toggle} style={styles.value}>
          <Icon name={mode} color="muted" />
          <Text color={value ? 'text' : 'muted'}>{shown}</Text>
        </Touchable>
        {value !== null && (
          <IconButton icon="close" label={common.clear(words.label)} onPress={() => change(null)} />
        )}
      </InputBox>
      {openAt && (
        <device.DateTimePicker
          mode={mode}
          label={words.label}
          initial={openAt}
          language={language}
          scheme={scheme}
          accentColor={colors.accent}
          doneLabel={common.done}
          cancelLabel={common.cancel}
          onPick={(date) => change(mode === 'date' ? calendarDayOf(date) : timeOfDayOf(date))}
          onCancel={() => setOpenAt(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: SPACE.s,
  },
});
