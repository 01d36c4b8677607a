import type { RotationTable } from '../domain/table';
import { tableNames, type TableNames } from '../i18n/table-names';
import { useStore } from '../state/app-context';
import { useStrings } from './use-strings';

export function useTableNames(table: RotationTable): TableNames {
  const { members } = useStore();
  const t = useStrings();
  return tableNames(table, members, t);
}
