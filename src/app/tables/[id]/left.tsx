import { withTable } from '../../../screens/navigation/with-table';
import { SomeoneLeftScreen } from '../../../screens/replan/someone-left-screen';

export default withTable(SomeoneLeftScreen);
