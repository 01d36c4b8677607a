import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout';
import { ProblemLine } from './problem-line';
import { Text } from './text';
import { BORDER, RADIUS, SPACE } from './theme';
import { useAnnouncement } from './use-announcement';
import { useTheme } from './use-theme';

export type FieldWords = { label: string; hint?: string; error?: string };

/** A label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldWords & { children: ReactNode }) {
  return (
    <Column>
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function FieldError({ error }: { error?: string }) {
  useAnnouncement(error);
  return error ? <ProblemLine text={error} /> : null;
}

type BoxProps = { focused?: boolean; invalid?: boolean; children: ReactNode };

/** The outline around something typed or picked. It is heavier while it has the keyboard. */
export function InputBox({ focused, invalid, children }: BoxProps) {
  const { colors } = useTheme();
  const usualEdge = focused ? colors.accent : colors.outline;
  const edge = invalid ? colors.problem : usualEdge;
  const look = { backgroundColor: colors.surface, borderColor: edge, outlineColor: edge };
  return <Row style={[styles.box, focused && styles.focused, look]}>{children}</Row>;
}

const styles = StyleSheet.create({
  box: { paddingLeft: SPACE.m, borderRadius: RADIUS.control, borderWidth: BORDER.thin },
  focused: { outlineStyle: 'solid', outlineWidth: BORDER.thin },
});
