export { NewMemberScreen as default } from '../../screens/member-form/new-member-screen';
