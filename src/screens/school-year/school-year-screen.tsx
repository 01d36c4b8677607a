import { useState } from 'react';
import type { Member } from '../../domain/member';
import { sortPeople } from '../../domain/names';
import { canMoveUp, hasMovedUp, schoolYearToEnter } from '../../domain/school-year';
import { useApp, useStore } from '../../state/app-context';
import { repeatSchoolYear, startSchoolYear } from '../../state/member-actions';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useStrings } from '../../ui/use-strings';
import { MoveUpPreview } from './move-up-preview';
import { MovedUp } from './moved-up';

export function SchoolYearScreen() {
  const app = useApp();
  const words = useStrings().members.schoolYear;
  const { members } = useStore();
  // Consent to a second move is tied to the list as it stood, so a double tap can't make a third.
  const [listToMoveAgain, setListToMoveAgain] = useState<readonly Member[]>();
  const today = app.device.now();
  const year = schoolYearToEnter(today);

  function moveUp(stayingIds: ReadonlySet<string>) {
    if (app.store.members === listToMoveAgain) repeatSchoolYear(app, stayingIds);
    else startSchoolYear(app, stayingIds);
  }

  const moved = sortPeople(members.filter((member) => hasMovedUp(member, today)));
  if (moved.length > 0 && members !== listToMoveAgain) {
    return <MovedUp members={moved} year={year} onAgain={() => setListToMoveAgain(members)} />;
  }

  const movable = sortPeople(members.filter(canMoveUp));
  if (movable.length > 0) return <MoveUpPreview members={movable} year={year} onMoveUp={moveUp} />;

  return (
    <Screen title={words.title}>
      <EmptyState title={words.nobody} message={words.nobodyMessage} />
    </Screen>
  );
}
