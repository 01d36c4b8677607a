import { View } from 'react-native';
import { useTheme } from '../../ui/use-theme';
import { overTurns } from './geometry';
import type { Grid } from './grid';

/** Shades every other turn behind the rows, so that the eye can follow one down. */
export function Stripes({ grid: { table, geometry } }: { grid: Grid }) {
  const { colors } = useTheme();
  return table.turns
    .filter(({ index }) => index % 2 === 0)
    .map(({ index }) => (
      <View key={index} style={[overTurns(geometry, index), { backgroundColor: colors.surface }]} />
    ));
}
