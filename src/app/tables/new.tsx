export { NewTableScreen as default } from '../../screens/rule-setup/new-table-screen';
