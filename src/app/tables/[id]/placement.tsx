import { withTable } from '../../../screens/navigation/with-table';
import { PlacementScreen } from '../../../screens/placement/placement-screen';

export default withTable(PlacementScreen);
