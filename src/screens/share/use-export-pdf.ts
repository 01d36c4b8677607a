import type { RotationTable } from '../../domain/table';
import { useTableSharing } from './use-table-sharing';

/** The plain sheet in one tap. Give it to a button, which shows a spinner until it is done. */
export function useExportPdf(table: RotationTable): () => Promise<void> {
  const { sharePdf } = useTableSharing(table);
  return () => sharePdf({ findYourName: false });
}
