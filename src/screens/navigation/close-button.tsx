import { router } from 'expo-router';
import { IconButton } from '../../ui/icon-button';
import { useStrings } from '../../ui/use-strings';

export function CloseButton() {
  const { common } = useStrings();
  return <IconButton icon="close" label={common.close} onPress={() => router.back()} />;
}
