import { Screen } from '../../ui/screen';

export function OverviewScreen() {
  return <Screen title="PLACEHOLDER">{null}</Screen>;
}
