export { MemberListScreen as default } from '../../screens/member-list/member-list-screen';
