import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { BORDER, RADIUS, SPACE } from './theme';
import { useTheme } from './use-theme';

type Content = {
  /** For list rows, which bring their own spacing. */
  holdsRows?: boolean;
};

export function Card({ holdsRows, style, ...props }: ViewProps & Content) {
  const { colors } = useTheme();
  return (
    <Column
      gap={holdsRows ? 'xs' : 'm'}
      {...props}
      style={[
        styles.card,
        holdsRows && styles.rows,
        { backgroundColor: colors.surface, borderColor: colors.line },
        style,
      ]}
    />
  );
}

type SectionProps = Content & { title: string; hint?: string; children: ReactNode };

/** A card under a heading. */
export function Section({ title, hint, holdsRows, children }: SectionProps) {
  return (
    <Column>
      <Text role="heading" variant="label" color="muted">
        {title}
      </Text>
      <Card holdsRows={holdsRows}>{children}</Card>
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
  rows: { paddingVertical: SPACE.xs },
});
