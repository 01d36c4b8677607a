import { counted } from './common';

const either = (roles: readonly string[]) => roles.join(' or ').toLowerCase();

export const statistics = {
  title: 'Statistics',
  scope: 'Tables counted',
  scopes: { thisTable: 'This table', combined: 'Combined' },
  combinedWith: (titles: string) => `Totals include ${titles}.`,
  mean: 'Mean',
  spread: 'Spread',
  spreadMeaning: 'most − fewest',
  meanMeaning: 'turns each',
  total: 'Total',
  rests: 'Rests',
  deviation: 'Deviation',
  deviationHeading: '±',
  deviationMeaning:
    'The deviation (±) is the difference from a fair share: the mean, scaled to the time that someone is there. Rows more than 1 off are highlighted.',
  aboveShare: 'More than a fair share',
  belowShare: 'Less than a fair share',
  awayFor: (turns: number) => `Away for ${counted(turns, 'turn')}`,
  playedElsewhere: (turns: number) => `${counted(turns, 'turn')} in other tables`,
  fairest: 'As even as the rules allow',
  fairestCombined: (titles: string) => `Counted together with ${titles}.`,
  reasons: {
    fewPlayers: (roles: readonly string[], players: number) =>
      players === 1
        ? `The only one who plays ${either(roles)}`
        : `One of only ${players} who play ${either(roles)}`,
    fewSlots: (roles: readonly string[], players: number, slots: number) =>
      `Plays only ${either(roles)}: ${counted(slots, 'slot')} for ${counted(players, 'such member')}`,
    pinned: 'Pinned to all of these turns',
    needsRest: 'Already plays as often as rest and time present allow',
    playedElsewhere: 'Played more than a fair share in the other tables',
    othersAreLimited: 'The rules leave no way to share these turns more evenly',
  },

  placement: 'Member placement',
  anotherMember: 'Choose another member',
  turnsPlayed: (count: number) => counted(count, 'turn'),
  noTurns: 'No turns in this table',
};
