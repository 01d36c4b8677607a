import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import { nearestTurn } from '../../domain/current-turn';
import type { RotationTable } from '../../domain/table';
import { spokenTurn } from '../../i18n/spoken-turn';
import { useApp } from '../../state/app-context';
import { useStrings } from '../../ui/use-strings';

export type Paging = { turn: number; goTo(turn: number): void };

/** The turn in view. It lives in the route's `turn`, so that other screens can come back to one. */
export function usePaging(table: RotationTable): Paging {
  const { device } = useApp();
  const t = useStrings();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const params = useLocalSearchParams<{ turn?: string }>();
  const turn = nearestTurn(table, Number(params.turn));

  function goTo(index: number) {
    const target = table.turns[index];
    if (!target || index === turn) return;
    navigation.setParams({ turn: String(index) });
    device.announce(spokenTurn(table, target, t));
  }

  return { turn, goTo };
}
