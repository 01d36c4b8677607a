import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Range } from '../domain/limits';
import { adjustable } from './adjustable';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';
import { useTextScale } from './text-scale';
import { SIZE } from './theme';
import { useStrings } from './use-strings';

type Props = {
  label: string;
  hint?: string;
  leading?: ReactNode;
  value: number;
  /** How the value is shown and spoken. Defaults to the plain number. */
  valueText?: string;
  range: Range;
  onChange(value: number): void;
  disabled?: boolean;
};

export function Stepper({
  label,
  hint,
  leading,
  value,
  valueText = String(value),
  range,
  onChange,
  disabled,
}: Props) {
  const { common } = useStrings();
  const labelWidth = 2 * SIZE.target * useTextScale();
  const canStep = (by: number) => !disabled && range.min <= value + by && value + by <= range.max;
  const color = disabled ? 'muted' : 'text';

  function step(by: number) {
    if (canStep(by)) onChange(value + by);
  }

  return (
    <Column
      gap="xs"
      {...adjustable(label, valueText, step)}
      accessibilityHint={hint}
      aria-disabled={disabled}
    >
      <Row wraps>
        <Row style={[styles.label, { flexBasis: labelWidth }]}>
          {leading}
          <Text variant="strong" color={color}>
            {label}
          </Text>
        </Row>
        <Row gap="xs" style={styles.buttons}>
          <IconButton
            tinted
            repeats
            icon="subtract"
            label={common.decrease(label)}
            disabled={!canStep(-1)}
            onPress={() => step(-1)}
          />
          <Text variant="title" color={color} centered style={styles.value}>
            {valueText}
          </Text>
          <IconButton
            tinted
            repeats
            icon="add"
            label={common.increase(label)}
            disabled={!canStep(1)}
            onPress={() => step(1)}
          />
        </Row>
      </Row>
      {hint ? (
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  // If it could shrink too, a phone would ignore its basis, and the row would never wrap.
  label: { flexGrow: 1, maxWidth: '100%' },
  buttons: { marginLeft: 'auto', maxWidth: '100%' },
  value: { minWidth: 0.75 * SIZE.target, fontVariant: ['tabular-nums'] },
});
