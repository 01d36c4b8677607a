import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Lanterns } from './lanterns';
import { Column } from './layout';
import { Text } from './text';
import { SPACE } from './theme';
import { useLargeText } from './use-large-text';

type Props = {
  title: string;
  message?: string;
  /** What to do next: usually a button. */
  children?: ReactNode;
};

export function EmptyState({ title, message, children }: Props) {
  const largeText = useLargeText();
  return (
    <Column gap="m" style={styles.centre}>
      {!largeText && <Lanterns />}
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      {message ? (
        <Text color="muted" centered>
          {message}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.l },
});
