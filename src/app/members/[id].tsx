export { EditMemberScreen as default } from '../../screens/member-form/edit-member-screen';
