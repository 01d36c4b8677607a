import { router } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { RotationTable } from '../../domain/table';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CONTENT_COLUMN, SPACE } from '../../ui/theme';
import { useStrings } from '../../ui/use-strings';
import { useTableNames } from '../../ui/use-table-names';
import { LineUpBoard } from './line-up-board';
import { useFittingType } from './use-fitting-type';

const REPLANS = ['left', 'arrived'] as const;

type Props = {
  table: RotationTable;
  turn: number;
  followedId: string | undefined;
  header: ReactNode;
};

export function LineUps({ table, turn, followedId, header }: Props) {
  const { day } = useStrings();
  const names = useTableNames(table);
  const { nowType, nextType, measuring } = useFittingType();
  const scroller = useRef<ScrollView>(null);
  const [now, next] = table.turns.slice(turn);
  const board = { table, names, followedId };

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [turn]);

  function openReplan(kind: (typeof REPLANS)[number]) {
    router.navigate({ pathname: `/tables/[id]/${kind}`, params: { id: table.id, turn: turn + 1 } });
  }

  return (
    <ScrollView ref={scroller} {...measuring} contentContainerStyle={styles.page}>
      {header}
      {now && <LineUpBoard which="now" turn={now} nameType={nowType} {...board} />}
      {next ? (
        <LineUpBoard which="upNext" turn={next} nameType={nextType} {...board} />
      ) : (
        <Card>
          <Text variant="title" color="muted" centered>
            {day.lastTurn}
          </Text>
        </Card>
      )}
      <Row wraps>
        {REPLANS.map((kind) => (
          <Button key={kind} fills label={day[kind].title} onPress={() => openReplan(kind)} />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    ...CONTENT_COLUMN,
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
});
