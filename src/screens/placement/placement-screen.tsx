import { Screen } from '../../ui/screen';

export function PlacementScreen() {
  return <Screen title="PLACEHOLDER">{null}</Screen>;
}
