import { useMemo, useState } from 'react';
import { Animated, FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { gapsOf } from '../../domain/gaps';
import { memberLines } from '../../domain/member-lines';
import { ROLES } from '../../domain/roles';
import type { RotationTable } from '../../domain/table';
import { violationsOf } from '../../domain/violations';
import { Badge, RoleBadge } from '../../ui/badge';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { TextScale, useTextScale } from '../../ui/text-scale';
import { TEXT_SCALE } from '../../ui/theme';
import { useStrings } from '../../ui/use-strings';
import { useTableNames } from '../../ui/use-table-names';
import { GapRow } from './gap-row';
import { geometryFor } from './geometry';
import { MemberLineRow } from './member-line-row';
import { Stripes } from './stripes';
import { TurnHeadings } from './turn-headings';

export function OverviewScreen({ table }: { table: RotationTable }) {
  const { common, overview: words } = useStrings();
  const [compact, setCompact] = useState(false);
  const zoom = compact ? 'zoomIn' : 'zoomOut';
  const violations = violationsOf(table).length;

  return (
    <Screen
      title={words.title}
      scrolls={false}
      headerRight={
        <IconButton icon={zoom} label={words[zoom]} onPress={() => setCompact(!compact)} />
      }
      footer={
        <Row wraps gap="xs">
          {ROLES.map((role) => (
            <RoleBadge key={role} role={role} />
          ))}
          {violations > 0 && (
            <Badge tone="problem" icon="problem" text={common.violationCount(violations)} />
          )}
        </Row>
      }
    >
      {/* Its headings never scroll away. Member placement says the same in text of any size. */}
      <TextScale most={TEXT_SCALE.bar}>
        <WholeTable table={table} compact={compact} />
      </TextScale>
    </Screen>
  );
}

function WholeTable({ table, compact }: { table: RotationTable; compact: boolean }) {
  const window = useWindowDimensions();
  const scale = useTextScale();
  const { people } = useTableNames(table);
  const [scrollX] = useState(() => new Animated.Value(0));
  const lineOf = useMemo(() => memberLines(table), [table]);
  const grid = useMemo(
    () => ({ table, scrollX, geometry: geometryFor(window.width, scale, compact) }),
    [table, scrollX, window.width, scale, compact],
  );
  const { nameWidth, turnWidth, rowHeight } = grid.geometry;

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      scrollEventThrottle={1}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
      })}
    >
      <View style={{ width: nameWidth + table.turns.length * turnWidth }}>
        <Stripes grid={grid} />
        <TurnHeadings grid={grid} />
        {gapsOf(table).map((gaps) => (
          <GapRow key={gaps.role} grid={grid} {...gaps} />
        ))}
        <FlatList
          data={people}
          keyExtractor={(person) => person.id}
          renderItem={({ item }) => <MemberLineRow grid={grid} person={item} lineOf={lineOf} />}
          getItemLayout={(_people, index) => ({
            index,
            length: rowHeight,
            offset: index * rowHeight,
          })}
          initialNumToRender={Math.ceil(window.height / rowHeight)}
          windowSize={3}
          style={styles.rows}
        />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ rows: { flex: 1 } });
