import { useState, type ComponentProps } from 'react';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field';
import { ListRow } from '../../ui/list-row';
import { PeopleChecklist } from '../../ui/people-checklist';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useStrings } from '../../ui/use-strings';

export function MembersField(checklist: ComponentProps<typeof PeopleChecklist>) {
  const { common, setup } = useStrings();
  const [open, setOpen] = useState(false);
  const { title } = setup.members;
  const count = checklist.tickedIds.length;
  const summary = setup.members.summary(count, checklist.people.length);
  const close = () => setOpen(false);

  const footer = (
    <>
      <Text variant="label" color="muted" centered>
        {summary}
      </Text>
      <Button kind="main" label={common.done} onPress={close} />
    </>
  );

  return (
    <>
      <ListRow title={title} detail={summary} onPress={() => setOpen(true)} />
      <FieldError error={count === 0 ? setup.errors.noMembers : undefined} />
      {open && (
        <Sheet title={title} scrolls={false} footer={footer} onClose={close}>
          <PeopleChecklist {...checklist} />
        </Sheet>
      )}
    </>
  );
}
