import type { Strings } from '../../i18n/strings';
import type { Unreadable } from './read';

/** Such as "the member list, 2 tables". */
export function describeUnreadable(unreadable: readonly Unreadable[], t: Strings): string {
  const tableCount = unreadable.filter((kind) => kind === 'table').length;
  const parts = [...new Set(unreadable)].map((kind) =>
    kind === 'table' ? t.common.tableCount(tableCount) : t.storage[kind],
  );
  return t.common.list(parts);
}
