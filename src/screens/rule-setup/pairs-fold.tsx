import { useState } from 'react';
import type { Person } from '../../domain/member';
import type { ForbiddenPair } from '../../domain/table';
import { Button } from '../../ui/button';
import { Fold } from '../../ui/fold';
import { PersonPicker } from '../../ui/people-list';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { useStrings } from '../../ui/use-strings';
import { pairText } from './names';
import { RemovableRow } from './removable-row';

type Props = {
  candidates: readonly Person[];
  memberIds: readonly string[];
  pairs: readonly ForbiddenPair[];
  onChange(pairs: readonly ForbiddenPair[]): void;
};

export function PairsFold(props: Props) {
  const { candidates, memberIds, pairs, onChange } = props;
  const t = useStrings();
  const words = t.setup.pairs;
  const [adding, setAdding] = useState(false);
  const summary = pairs.length > 0 ? words.summary(pairs.length) : t.setup.none;

  return (
    <Fold icon="members" title={words.title} summary={summary}>
      <Text variant="detail" color="muted">
        {words.hint}
      </Text>
      {pairs.map((pair, index) => (
        <RemovableRow
          key={index}
          title={pairText(pair, candidates, t)}
          detail={pair.every((id) => memberIds.includes(id)) ? undefined : words.dormant}
          onRemove={() => onChange(pairs.filter((other) => other !== pair))}
        />
      ))}
      <Button icon="add" label={words.add} onPress={() => setAdding(true)} />
      {adding && <PairSheet {...props} onClose={() => setAdding(false)} />}
    </Fold>
  );
}

function PairSheet({
  candidates,
  memberIds,
  pairs,
  onChange,
  onClose,
}: Props & { onClose(): void }) {
  const { setup } = useStrings();
  const [first, setFirst] = useState<Person | null>(null);
  const title = first ? setup.pairs.pickSecond(first.name) : setup.pairs.pickFirst;
  useAnnouncement(first ? title : undefined);

  const alreadyApart = first
    ? [first.id, ...pairs.filter((pair) => pair.includes(first.id)).flat()]
    : [];

  function pick(person: Person) {
    if (!first) return setFirst(person);
    onChange([...pairs, [first.id, person.id]]);
    onClose();
  }

  return (
    <Sheet title={title} scrolls={false} onClose={onClose}>
      <PersonPicker
        // The search for the first member would hide the second.
        key={first?.id}
        people={candidates.filter(({ id }) => !alreadyApart.includes(id))}
        detailOf={({ id }) => (memberIds.includes(id) ? undefined : setup.members.notTakingPart)}
        onPick={pick}
      />
    </Sheet>
  );
}
