import { Screen } from '../../ui/screen';

export function MemberListScreen() {
  return <Screen title="PLACEHOLDER">{null}</Screen>;
}
