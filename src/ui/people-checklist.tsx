import { memo, useCallback } from 'react';
import type { Person } from '../domain/member';
import { roleList } from '../i18n/role-list';
import { Badge } from './badge';
import { CheckRow } from './list-row';
import { PeopleList } from './people-list';
import { useStrings } from './use-strings';

export type Ids = readonly string[];

/** Ticks all of `people`, or unticks them if they all are already. */
export function toggleAll(ticked: Ids, people: readonly Person[]): string[] {
  const ids = new Set(ticked);
  const allTicked = people.every(({ id }) => ids.has(id));
  for (const { id } of people) {
    if (allTicked) ids.delete(id);
    else ids.add(id);
  }
  return [...ids];
}

type Props = {
  people: readonly Person[];
  tickedIds: Ids;
  /** While this stays the same function, a tap redraws only its own row. */
  onChange(update: (ticked: Ids) => Ids): void;
  /** Leaves out the row that ticks everyone shown. */
  oneByOne?: boolean;
};

export function PeopleChecklist({ people, tickedIds, onChange, oneByOne }: Props) {
  const { common } = useStrings();
  const ticked = new Set(tickedIds);
  const toggle = useCallback(
    (some: readonly Person[]) => onChange((ids) => toggleAll(ids, some)),
    [onChange],
  );

  return (
    <PeopleList
      people={people}
      renderActions={(shown) =>
        !oneByOne &&
        shown.length > 0 && (
          <CheckRow
            title={common.allShown(shown.length)}
            checked={shown.every(({ id }) => ticked.has(id))}
            onPress={() => toggle(shown)}
          />
        )
      }
      renderPerson={(person) => (
        <PersonRow person={person} checked={ticked.has(person.id)} onToggle={toggle} />
      )}
    />
  );
}

type RowProps = { person: Person; checked: boolean; onToggle(people: readonly Person[]): void };

const PersonRow = memo(function PersonRow({ person, checked, onToggle }: RowProps) {
  const t = useStrings();
  return (
    <CheckRow
      title={person.name}
      detail={roleList(person.roles, t)}
      checked={checked}
      aside={<Badge text={t.common.grades[person.grade]} />}
      onPress={() => onToggle([person])}
    />
  );
});
