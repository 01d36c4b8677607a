import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { fairnessReport, SCOPES, type Scope } from '../../assigner/advice/fairness-report';
import { ROLES } from '../../domain/roles';
import type { RotationTable } from '../../domain/table';
import { useStore } from '../../state/app-context';
import { RoleBadge } from '../../ui/badge';
import { ChoiceChips } from '../../ui/chip';
import { Divider } from '../../ui/divider';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { useStrings } from '../../ui/use-strings';
import { useTableNames } from '../../ui/use-table-names';
import { ColumnHeadings } from './columns';
import { Figures } from './figures';
import { MemberRow } from './member-row';

/** The column headings are a row of the list, so that they can stick. The summary counts as row 0. */
const HEADINGS = 'headings';

export function StatisticsScreen({ table }: { table: RotationTable }) {
  const { common, statistics: words } = useStrings();
  const { tables } = useStore();
  const { people } = useTableNames(table);
  const [scope, setScope] = useState<Scope>('thisTable');
  const report = useMemo(() => fairnessReport(table, tables, scope), [table, tables, scope]);
  const rows = useMemo(() => {
    const byId = new Map(report.members.map((counts) => [counts.player.id, counts]));
    return people.flatMap((person) => {
      const counts = byId.get(person.id);
      return counts ? { person, counts, reason: report.reasons.get(person.id) } : [];
    });
  }, [people, report]);
  const others = common.list(report.balancedWith);

  const summary = (
    <Column gap="m" style={styles.margins}>
      {others !== '' && (
        <ChoiceChips
          label={words.scope}
          options={SCOPES}
          labelOf={(option) => words.scopes[option]}
          value={scope}
          onChange={setScope}
        />
      )}
      {scope === 'combined' && (
        <Text variant="detail" color="muted">
          {words.combinedWith(others)}
        </Text>
      )}
      <Figures mean={report.mean} spread={report.spread} />
      {report.isFairest && (
        <Notice
          tone="success"
          title={words.fairest}
          message={others && words.fairestCombined(others)}
        />
      )}
      <Row wraps gap="xs" aria-hidden>
        {ROLES.map((role) => (
          <RoleBadge key={role} role={role} />
        ))}
      </Row>
    </Column>
  );

  return (
    <Screen title={words.title} scrolls={false}>
      <List<typeof HEADINGS | (typeof rows)[number]>
        data={[HEADINGS, ...rows]}
        keyExtractor={(row) => (row === HEADINGS ? row : `member ${row.person.id}`)}
        renderItem={({ item }) =>
          item === HEADINGS ? (
            <ColumnHeadings />
          ) : (
            <MemberRow {...item} tableId={table.id} most={report.most} />
          )
        }
        stickyHeaderIndices={[1]}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={summary}
        ListFooterComponent={
          <Text variant="detail" color="muted" style={styles.margins}>
            {words.deviationMeaning}
          </Text>
        }
        contentContainerStyle={styles.edgeToEdge}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { padding: 0 },
  margins: { padding: SPACE.l },
});
