import { Screen } from '../../ui/screen';

export function StatisticsScreen() {
  return <Screen title="PLACEHOLDER">{null}</Screen>;
}
