import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { BORDER, RADIUS, SPACE } from './theme';
import { useTheme } from './use-theme';

export function Card({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  return (
    <Column
      gap="m"
      {...props}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.line }, style]}
    />
  );
}

type SectionProps = { title: string; hint?: string; children: ReactNode };

/** A card under a heading. */
export function Section({ title, hint, children }: SectionProps) {
  return (
    <Column>
      <Text role="heading" variant="label" color="muted">
        {title}
      </Text>
      <Card>{children}</Card>
      {hint ? (
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.l, borderRadius: RADIUS.card, borderWidth: BORDER.thin },
});
