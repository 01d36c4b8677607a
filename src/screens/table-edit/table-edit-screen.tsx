import { Screen } from '../../ui/screen';

export function TableEditScreen() {
  return <Screen title="PLACEHOLDER">{null}</Screen>;
}
