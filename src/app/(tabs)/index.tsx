export { TableListScreen as default } from '../../screens/table-list/table-list-screen';
