import { router } from 'expo-router';

/** Goes back to a table's pages, at one turn. */
export function goToTurn(tableId: string, turn: number): void {
  router.dismissTo({ pathname: '/tables/[id]', params: { id: tableId, turn } });
}
