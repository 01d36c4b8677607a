import { Screen } from '../../ui/screen';

export function ShareScreen() {
  return <Screen title="PLACEHOLDER">{null}</Screen>;
}
