import { withTable } from '../../../screens/navigation/with-table';
import { NowAndNextScreen } from '../../../screens/now-and-next/now-and-next-screen';

export default withTable(NowAndNextScreen);
