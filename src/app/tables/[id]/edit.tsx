import { withTable } from '../../../screens/navigation/with-table';
import { TableEditScreen } from '../../../screens/table-edit/table-edit-screen';

export default withTable(TableEditScreen);
