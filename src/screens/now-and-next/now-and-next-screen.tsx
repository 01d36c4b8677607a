import { Screen } from '../../ui/screen';

export function NowAndNextScreen() {
  return <Screen title="PLACEHOLDER">{null}</Screen>;
}
