import type { Board } from '../board';
import type { Figure } from '../cost';
import type { Work } from '../effort';
import { openMarket, type Market } from '../market/market';
import { IS_LEAST_BY_COUNTING } from './counting';
import { proveByPrices } from './prices';
import { VALUATIONS } from './valuations';

/** The figures not yet proved least, highest first, and the prices so far for the first of them. */
export type Claims = { unproved: Figure[]; market: Market | null };

function settleFirst(claims: Claims): void {
  claims.unproved.shift();
  claims.market = null;
}

/** Cheap enough to try after every gain. */
export function settleByCounting(board: Board, claims: Claims): void {
  const { unproved } = claims;
  while (unproved[0] && IS_LEAST_BY_COUNTING[unproved[0]](board)) settleFirst(claims);
}

/** Proves one figure after another, by counting or else by prices, until one resists. */
export function* settleClaims(board: Board, claims: Claims): Work {
  for (const figure of [...claims.unproved]) {
    if (!IS_LEAST_BY_COUNTING[figure](board)) {
      claims.market ??= yield* openMarket(board);
      if (!(yield* proveByPrices(board, claims.market, VALUATIONS[figure](board)))) return;
    }
    settleFirst(claims);
  }
}
