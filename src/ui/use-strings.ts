import { STRINGS, type Strings } from '../i18n/strings';
import { useStore } from '../state/app-context';

export function useStrings(): Strings {
  return STRINGS[useStore().settings.language];
}
