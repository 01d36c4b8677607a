import { Screen } from '../../ui/screen';

export function AddManyScreen() {
  return <Screen title="PLACEHOLDER">{null}</Screen>;
}
