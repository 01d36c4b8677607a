export { AddManyScreen as default } from '../../screens/add-many/add-many-screen';
