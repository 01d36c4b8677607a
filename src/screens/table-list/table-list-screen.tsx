import { Screen } from '../../ui/screen';

export function TableListScreen() {
  return <Screen title="PLACEHOLDER">{null}</Screen>;
}
