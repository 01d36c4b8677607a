import { sortPeople } from '../../domain/names';
import { canMoveUp, hasMovedUp, schoolYearToEnter } from '../../domain/school-year';
import { useApp, useStore } from '../../state/app-context';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useStrings } from '../../ui/use-strings';
import { MoveUpPreview } from './move-up-preview';
import { MovedUp } from './moved-up';

export function SchoolYearScreen() {
  const words = useStrings().members.schoolYear;
  const members = sortPeople(useStore().members);
  const today = useApp().device.now();
  const year = schoolYearToEnter(today);

  const moved = members.filter((member) => hasMovedUp(member, today));
  if (moved.length > 0) return <MovedUp members={moved} year={year} />;

  const movable = members.filter(canMoveUp);
  if (movable.length > 0) return <MoveUpPreview members={movable} year={year} />;

  return (
    <Screen title={words.title}>
      <EmptyState title={words.nobody} message={words.nobodyMessage} />
    </Screen>
  );
}
