import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './card';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Column } from './layout';
import { ListRow } from './list-row';
import { SPACE } from './theme';

type Props = {
  title: string;
  /** What is set inside, so that nothing is hidden while it is folded. */
  summary: string;
  icon: IconName;
  children: ReactNode;
};

/** A card that keeps rare options out of the way. */
export function Fold({ title, summary, icon, children }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <Card holdsRows>
      <ListRow
        icon={icon}
        title={title}
        detail={summary}
        expanded={open}
        trailing={<Icon name={open ? 'fold' : 'unfold'} color="outline" />}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Column gap="m" style={styles.content}>
          {children}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.m },
});
