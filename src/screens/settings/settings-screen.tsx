import { Screen } from '../../ui/screen';

export function SettingsScreen() {
  return <Screen title="PLACEHOLDER">{null}</Screen>;
}
