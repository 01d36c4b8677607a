import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Grade } from '../domain/grades';
import type { Person } from '../domain/member';
import { searchPeople } from '../domain/names';
import { Badge } from './badge';
import { Divider } from './divider';
import { GradeFilter } from './grade-filter';
import { Column } from './layout';
import { List } from './list';
import { ListRow } from './list-row';
import { NoMatches } from './no-matches';
import { SearchField } from './text-field';
import { SPACE } from './theme';
import { useStrings } from './use-strings';

type Props<Item> = {
  /** In the order to show. */
  people: readonly Item[];
  renderPerson(person: Item): ReactElement;
  /** Goes above the search field, and scrolls with the list. */
  intro?: ReactNode;
  /** Goes between the filters and the rows, for actions on everyone shown. */
  renderActions?(shown: readonly Item[]): ReactNode;
};

/** A long list of people, with a search by name and a filter by grade. */
export function PeopleList<Item extends Person>({
  people,
  renderPerson,
  intro,
  renderActions,
}: Props<Item>) {
  const { common } = useStrings();
  const [query, setQuery] = useState('');
  const [grade, setGrade] = useState<Grade | null>(null);
  const shown = useMemo(
    () => searchPeople(people, query).filter((person) => grade === null || person.grade === grade),
    [people, query, grade],
  );

  function clearFilters() {
    setQuery('');
    setGrade(null);
  }

  return (
    <List
      data={shown}
      keyExtractor={(person) => person.id}
      renderItem={({ item }) => <PersonCell person={item} renderPerson={renderPerson} />}
      initialNumToRender={14}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <Column gap="m" style={styles.header}>
          {intro}
          <SearchField label={common.searchByName} query={query} onChange={setQuery} />
          <GradeFilter people={people} value={grade} onChange={setGrade} />
          {renderActions?.(shown)}
        </Column>
      }
      ListEmptyComponent={<NoMatches onClear={clearFilters} />}
    />
  );
}

type CellProps<Item> = Pick<Props<Item>, 'renderPerson'> & { person: Item };

/** Keeps a row as it is drawn while the search or the filter changes. */
function PersonCell<Item>({ person, renderPerson }: CellProps<Item>) {
  return useMemo(() => renderPerson(person), [person, renderPerson]);
}

type PickerProps<Item> = Pick<Props<Item>, 'people' | 'intro'> & {
  detailOf?(person: Item): string | undefined;
  onPick(person: Item): unknown;
};

/** A `PeopleList` in which a tap picks one person. */
export function PersonPicker<Item extends Person>({
  detailOf,
  onPick,
  ...list
}: PickerProps<Item>) {
  const { common } = useStrings();
  return (
    <PeopleList
      {...list}
      renderPerson={(person) => (
        <ListRow
          title={person.name}
          detail={detailOf?.(person)}
          aside={<Badge text={common.grades[person.grade]} />}
          onPress={() => onPick(person)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.s } });
