import type { ViewProps } from 'react-native';

/** Props that make a view one control, which a screen reader steps by swiping up and down. */
export function adjustable(
  label: string,
  valueText: string,
  step: (by: 1 | -1) => void,
): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: label,
    accessibilityValue: { text: valueText },
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: (event) => step(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
