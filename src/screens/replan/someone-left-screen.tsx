import { Screen } from '../../ui/screen';

export function SomeoneLeftScreen() {
  return <Screen title="PLACEHOLDER">{null}</Screen>;
}
