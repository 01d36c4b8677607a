import { memo, useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import { fillGaps, type Filling } from '../../domain/roster/answers';
import type { Entry } from '../../domain/roster/entry';
import type { Step } from '../../domain/roster/plan';
import { roleList } from '../../i18n/role-list';
import { useApp } from '../../state/app-context';
import { Button } from '../../ui/button';
import { Divider } from '../../ui/divider';
import { GradeField } from '../../ui/grade-field';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { CheckRow } from '../../ui/list-row';
import { RolesField } from '../../ui/roles-field';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useSelection } from '../../ui/use-selection';
import { useStrings } from '../../ui/use-strings';
import type { ChangeEntries } from './use-draft';

const NOTHING: Filling = { grade: null, roles: [] };

type Props = { gaps: readonly Step[]; onChange: ChangeEntries; onClose(): void };

/** Gives a grade or roles to the ticked rows. It stays open, grade after grade, until no gap is left. */
export function FillSheet({ gaps, onChange, onClose }: Props) {
  const { device } = useApp();
  const { fill, fields } = useStrings().roster;
  const list = useRef<FlatList<Step>>(null);
  const everyone = gaps.map(({ entry }) => entry.id);
  const [filling, setFilling] = useState(NOTHING);
  const { selected: ticked, toggle, select } = useSelection(everyone);

  const chosen = gaps.filter(({ entry }) => ticked.has(entry.id));
  const filled = fillGaps(chosen, filling);
  const allTicked = chosen.length === gaps.length;

  function apply() {
    onChange(filled);
    device.announce(fill.done(filled.length));
    setFilling(NOTHING);
    select([]);
    list.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <Sheet
      title={fill.title}
      onClose={onClose}
      scrolls={false}
      footer={
        <Button
          kind="main"
          label={fill.apply(filled.length)}
          disabled={filled.length === 0}
          onPress={apply}
        />
      }
    >
      <List
        ref={list}
        data={gaps}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item: { entry } }) => (
          <GapRow entry={entry} ticked={ticked.has(entry.id)} onToggle={toggle} />
        )}
        ListHeaderComponent={
          <Column gap="l">
            <Text variant="detail" color="muted">
              {fill.hint}
            </Text>
            <GradeField
              label={fields.grade}
              value={filling.grade}
              onChange={(grade) =>
                setFilling({ ...filling, grade: grade === filling.grade ? null : grade })
              }
            />
            <RolesField
              label={fields.roles}
              value={filling.roles}
              onChange={(roles) => setFilling({ ...filling, roles })}
            />
            <CheckRow
              title={fill.everyone}
              checked={allTicked}
              onPress={() => select(allTicked ? [] : everyone)}
            />
          </Column>
        }
      />
    </Sheet>
  );
}

type RowProps = { entry: Entry; ticked: boolean; onToggle(id: string): void };

const GapRow = memo(function GapRow({ entry, ticked, onToggle }: RowProps) {
  const t = useStrings();
  const grade = entry.grade ? t.common.grades[entry.grade] : entry.doubts.grade?.text;
  return (
    <>
      <Divider />
      <CheckRow
        title={entry.name || t.roster.unnamed}
        detail={[grade, roleList(entry.roles, t)].filter(Boolean).join(' · ')}
        checked={ticked}
        onPress={() => onToggle(entry.id)}
      />
    </>
  );
});
