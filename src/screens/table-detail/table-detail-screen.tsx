import { Screen } from '../../ui/screen';

export function TableDetailScreen() {
  return <Screen title="PLACEHOLDER">{null}</Screen>;
}
