import { useRef } from 'react';
import { Pressable, View } from 'react-native';
import { BORDER } from '../../ui/theme';
import { useTheme } from '../../ui/use-theme';
import { goToTurn } from '../navigation/go-to-turn';
import { overTurns } from './geometry';
import type { Grid } from './grid';

/**
 * Lies over all of a row's turns, and goes to the one that is tapped.
 * A button for each cell would make thousands of views for a large table.
 */
export function TurnStrip({ grid: { table, geometry } }: { grid: Grid }) {
  const { colors } = useTheme();
  const touched = useRef(0);
  const lastTurn = table.turns.length - 1;
  const turnAt = (x: number) => Math.min(lastTurn, Math.floor(x / geometry.turnWidth));
  const outline = {
    borderColor: colors.accent,
    borderWidth: BORDER.thick,
    pointerEvents: 'none',
  } as const;

  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPressIn={(event) => {
        touched.current = turnAt(event.nativeEvent.locationX);
      }}
      onPress={() => goToTurn(table.id, touched.current)}
      style={overTurns(geometry, 0, lastTurn)}
    >
      {({ pressed }) =>
        pressed && (
          <View style={[overTurns({ ...geometry, nameWidth: 0 }, touched.current), outline]} />
        )
      }
    </Pressable>
  );
}
