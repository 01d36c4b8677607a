import { withTable } from '../../../screens/navigation/with-table';
import { TableDetailScreen } from '../../../screens/table-detail/table-detail-screen';

export default withTable(TableDetailScreen);
