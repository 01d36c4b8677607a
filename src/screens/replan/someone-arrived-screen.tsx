import { Screen } from '../../ui/screen';

export function SomeoneArrivedScreen() {
  return <Screen title="PLACEHOLDER">{null}</Screen>;
}
