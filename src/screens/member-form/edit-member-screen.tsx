import { Screen } from '../../ui/screen';

export function EditMemberScreen() {
  return <Screen title="PLACEHOLDER">{null}</Screen>;
}
