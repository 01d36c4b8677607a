import { withTable } from '../../../screens/navigation/with-table';
import { ShareScreen } from '../../../screens/share/share-screen';

export default withTable(ShareScreen);
