import { Alert, Platform, type AlertButton } from 'react-native';
import type { Question } from './device';

export function ask<Value extends string>(question: Question<Value>): Promise<Value | null> {
  const { title, message, choices, dismissLabel } = question;
  return new Promise((resolve) => {
    const dismiss = () => resolve(null);
    const buttons = choices.map(({ value, label, destructive }): AlertButton => ({
      text: label,
      style: destructive ? 'destructive' : 'default',
      onPress: () => resolve(value),
    }));
    buttons.push({ text: dismissLabel, style: 'cancel', onPress: dismiss });
    // Android gives the place of honour to the last button, and iOS to the first.
    if (Platform.OS === 'android') buttons.reverse();
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: dismiss });
  });
}
