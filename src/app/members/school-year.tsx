export { SchoolYearScreen as default } from '../../screens/school-year/school-year-screen';
