import { ref } from 'valtio';
import { MAX_MEMBERS } from '../domain/limits';
import type { Member } from '../domain/member';
import { newMember, withDetails, type MemberDetails } from '../domain/member-details';
import { moveUp, moveUpAgain, undoMoveUp } from '../domain/school-year';
import type { App, Store } from './store';

export function hasRoomForMember(store: Pick<Store, 'members'>): boolean {
  return store.members.length < MAX_MEMBERS;
}

/** Ask `hasRoomForMember` first. */
export function addMember({ store, device }: App, details: MemberDetails): Member {
  const added = newMember(details, device.newId(), device.now().toISOString());
  store.members = ref([...store.members, added]);
  return added;
}

export function updateMember({ store, device }: App, id: string, details: MemberDetails): void {
  const now = device.now().toISOString();
  store.members = ref(
    store.members.map((member) => (member.id === id ? withDetails(member, details, now) : member)),
  );
}

/** Tables keep their own copy of the member, so they are left as they are. */
export function deleteMember({ store }: App, id: string): void {
  store.members = ref(store.members.filter((member) => member.id !== id));
}

export function startSchoolYear({ store, device }: App, stayingIds: ReadonlySet<string>): void {
  store.members = ref(moveUp(store.members, stayingIds, device.now()));
}

export function repeatSchoolYear({ store, device }: App, stayingIds: ReadonlySet<string>): void {
  store.members = ref(moveUpAgain(store.members, stayingIds, device.now()));
}

export function undoSchoolYear({ store, device }: App): void {
  store.members = ref(undoMoveUp(store.members, device.now()));
}
