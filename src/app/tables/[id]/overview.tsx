import { withTable } from '../../../screens/navigation/with-table';
import { OverviewScreen } from '../../../screens/overview/overview-screen';

export default withTable(OverviewScreen);
