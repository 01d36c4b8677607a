import { withTable } from '../../../screens/navigation/with-table';
import { StatisticsScreen } from '../../../screens/statistics/statistics-screen';

export default withTable(StatisticsScreen);
