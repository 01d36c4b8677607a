import { View } from 'react-native';
import { BORDER } from './theme';
import { useTheme } from './use-theme';

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: BORDER.thin, backgroundColor: colors.line }} />;
}
