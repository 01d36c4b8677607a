import { withTable } from '../../../screens/navigation/with-table';
import { TableRulesScreen } from '../../../screens/rule-setup/table-rules-screen';

export default withTable(TableRulesScreen);
