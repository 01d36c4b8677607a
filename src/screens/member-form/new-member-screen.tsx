import { Screen } from '../../ui/screen';

export function NewMemberScreen() {
  return <Screen title="PLACEHOLDER">{null}</Screen>;
}
