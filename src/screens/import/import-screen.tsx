import { Screen } from '../../ui/screen';

export function ImportScreen() {
  return <Screen title="PLACEHOLDER">{null}</Screen>;
}
