import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Modal, PlatformColor, Pressable, StyleSheet, View } from 'react-native';
import type { DateTimePickerProps } from './device';

/** iOS's picker is a bare view, so it gets a dialog around it, in the system's own colours. */
export function IosDatePicker(props: DateTimePickerProps) {
  const { mode, accentColor, onPick, onCancel } = props;
  const [date, setDate] = useState(props.initial);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <View aria-modal style={styles.dialog} onAccessibilityEscape={onCancel}>
          <DateTimePicker
            accessibilityLabel={props.label}
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={date}
            locale={props.language}
            themeVariant={props.scheme}
            accentColor={accentColor}
            onValueChange={(_event, chosen) => setDate(chosen)}
          />
          <View style={styles.buttons}>
            <Button title={props.cancelLabel} color={accentColor} onPress={onCancel} />
            <Button title={props.doneLabel} color={accentColor} onPress={() => onPick(date)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#0006' },
  dialog: { borderRadius: 20, backgroundColor: PlatformColor('tertiarySystemBackground') },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', padding: 12 },
});
