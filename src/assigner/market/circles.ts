import type { Player } from '../../domain/players';

/**
 * Covers the forbidden pairs with circles in which everyone is kept apart from everyone else.
 * "One of these three at most" says more to a proof than their three pairs do.
 */
export function keptApartCircles(players: readonly Player[]): Player[][] {
  const circles: Player[][] = [];
  for (const player of players.filter(({ keptApartFrom }) => keptApartFrom.length > 0)) {
    const covered = new Set(circles.filter((circle) => circle.includes(player)).flat()).add(player);
    for (const other of player.keptApartFrom) {
      if (covered.has(other)) continue;
      const circle = [player, other];
      for (const third of other.keptApartFrom) {
        if (circle.every((member) => member !== third && member.keptApartFrom.includes(third)))
          circle.push(third);
      }
      for (const member of circle) covered.add(member);
      circles.push(circle);
    }
  }
  return circles;
}
