import type { Player } from '../../domain/players';

function widestCircle(first: Player, second: Player): Player[] {
  const circle = [first, second];
  for (const other of second.keptApartFrom) {
    const fits = circle.every((member) => member !== other && member.keptApartFrom.includes(other));
    if (fits) circle.push(other);
  }
  return circle;
}

/**
 * Covers the forbidden pairs with circles in which everyone is kept apart from everyone else.
 * "One of these three at most" says more to a proof than their three pairs do.
 */
export function keptApartCircles(players: readonly Player[]): Player[][] {
  const circles: Player[][] = [];
  const covered = new Map(players.map((player) => [player, [player]]));
  for (const player of players) {
    for (const other of player.keptApartFrom) {
      if (covered.get(player)?.includes(other)) continue;
      const circle = widestCircle(player, other);
      for (const member of circle) covered.get(member)?.push(...circle);
      circles.push(circle);
    }
  }
  return circles;
}
