import { Screen } from '../../ui/screen';

export function NewTableScreen() {
  return <Screen title="PLACEHOLDER">{null}</Screen>;
}
