import { counted, turnList } from './common';

export const day = {
  title: 'Now and next',
  now: 'Now',
  upNext: 'Up next',
  next: 'Next',
  back: 'Back a turn',
  lastTurn: 'This is the last turn',
  finish: 'Finish',
  end: {
    title: 'Well played!',
    message: 'That was the last turn.',
    again: 'Start again from turn 1',
  },

  follow: {
    title: 'Follow a member',
    prompt: 'Choose your child',
    promptDetail: 'See when they are next on',
    stop: 'Stop following',
    onNow: (name: string) => `${name} is on now`,
    onIn: (name: string, turns: number) =>
      turns === 1 ? `${name} is on next` : `${name} is on in ${turns} turns`,
    noMore: (name: string) => `${name} has no more turns`,
    after: (placement: string) => `Then: ${placement}`,
    lastOne: 'This is their last turn',
  },

  left: {
    title: 'Someone left',
    question: 'Who left?',
    fromTurn: 'Away from turn',
    summary: (names: string) => `${names} left`,
    nobody: (turn: number) => `Everyone is away in turn ${turn + 1}`,
  },
  arrived: {
    title: 'Someone arrived',
    question: 'Who arrived?',
    fromTurn: 'Here from turn',
    summary: (names: string) => `${names} arrived`,
    nobody: (turn: number) => `Nobody is away in turn ${turn + 1}`,
  },

  replan: {
    tryAnotherTurn: 'You can choose another turn.',
    newMember: 'Add a new member',
    notInTable: 'Not in this table yet',
    awayIn: (turns: readonly number[]) => `Away in ${turnList(turns)}`,
    stillToPlay: (turns: readonly number[]) =>
      turns.length === 0 ? 'No more turns' : `Still to play ${turnList(turns)}`,
    beingPlayed: 'Being played now',
    alreadyPlayed: 'Already played',
    fromTheStart: 'From the start',
    earlierStay: 'Earlier turns stay',
    changePeople: 'Add or change people',
    seeChanges: 'See the changes',
    stillOn: (names: string, turn: number) => `Also on now, in turn ${turn + 1}: ${names}`,
    includeTurn: (turn: number) => `Re-plan turn ${turn + 1} too`,
    notAway: (names: string, turn: number) =>
      `Already counted as here in turn ${turn + 1}: ${names}`,
    notAwayAdvice: 'Choose a turn for which they are marked away.',
    changeCount: (count: number) =>
      count === 0 ? "Nobody's turns change" : counted(count, 'change'),
    spokenChange: (turn: number, role: string, handover: string) =>
      `Turn ${turn + 1}, ${role.toLowerCase()}: ${handover}`,
    newGaps: (turns: readonly number[]) => `Nobody was found to take over in ${turnList(turns)}`,
    newGapsAdvice: 'After approving, you can still fill an empty slot by hand under Edit.',
    onlyThisPhone: 'This changes only the copy on this phone.',
    approve: 'Approve',
    approved: 'The table is updated',
    shareChanges: 'Share the changes',

    // In what is shared.
    proposedFrom: (turn: number) => `Proposed changes from turn ${turn + 1}`,
    changedFrom: (turn: number) => `Changes from turn ${turn + 1}`,
    restUnchanged: 'Everything else stays the same.',
  },
};
