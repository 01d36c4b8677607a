import { Screen } from '../../ui/screen';

export function TableRulesScreen() {
  return <Screen title="PLACEHOLDER">{null}</Screen>;
}
