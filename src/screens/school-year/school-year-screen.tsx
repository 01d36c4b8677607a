import { Screen } from '../../ui/screen';

export function SchoolYearScreen() {
  return <Screen title="PLACEHOLDER">{null}</Screen>;
}
