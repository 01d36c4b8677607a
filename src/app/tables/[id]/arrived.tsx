import { withTable } from '../../../screens/navigation/with-table';
import { SomeoneArrivedScreen } from '../../../screens/replan/someone-arrived-screen';

export default withTable(SomeoneArrivedScreen);
