import { MAX_BALANCED_TABLES, MAX_LENGTH } from '../../domain/limits';
import type { setup as en } from '../en/setup';

export const setup: typeof en = {
  newTable: '新しい当番表',
  titleAndRules: 'タイトルとルール',
  generate: '作成',
  noMembers: {
    title: 'メンバーがいません',
    message: '当番表を作る前に、\nメンバーを登録してください。',
    addOne: 'メンバーを追加',
  },
  noRoom: 'これ以上作成できません',

  title: 'タイトル',
  titleExample: '例：夏祭り',
  eventDate: '開催日',
  errors: {
    required: 'タイトルを入力してください',
    tooLong: `タイトルは${MAX_LENGTH.title}文字以内で入力してください`,
    noSlots: 'どれかの担当を1人以上にしてください',
    noMembers: 'メンバーを1人以上選んでください',
  },

  turnCount: '交代の回数',
  playersEachTurn: '1回あたりの人数',
  rest: '休み',
  minRest: '休みの回数',
  minRestHint: '出番のあと、少なくともこの回数だけ休みます。',
  maxConsecutive: '連続の上限',
  maxConsecutiveUnused: '休みが0回のときだけ使います。休みがあれば、出番は連続しません。',

  members: {
    title: '参加するメンバー',
    summary: (chosen, all) => `${all}人中${chosen}人`,
    andMore: (names, count) => `${names} ほか${count}人`,
  },

  options: '詳しい設定',
  none: 'なし',
  remove: (what) => `${what}を外す`,

  pairs: {
    title: '同じ番にしない2人',
    hint: '選んだ2人は同じ番に入りません。この設定はPDFなどには載らず、次の当番表にも引き継がれます。',
    summary: (count) => `${count}組`,
    add: '組を追加',
    chooseTwo: '2人を選ぶ',
    keepApart: '同じ番にしない',
    pair: (first, second) => `${first} と ${second}`,
    unlisted: '（名簿にない人）',
    moreElsewhere: (summary, count) => `${summary}（ほかの表から追加できる組：${count}組）`,
    elsewhere: 'ほかの当番表にある組',
    addThis: (pair) => `${pair}を追加`,
    dormant: '今回は不参加の人がいます。次の当番表のために残します。',
  },

  away: {
    title: '不在の予定',
    hint: '遅れて来る人や、先に帰る人を登録します。出番の数は、いる時間に合わせて配分します。',
    summary: (count) => `${count}人に不在の予定あり`,
    add: '不在を追加',
    markAway: '不在にする',
    who: 'だれが',
    wholeGrades: '学年でまとめて選ぶ',
    byName: '名前で選ぶ',
    when: 'いつ',
    kinds: { leavesEarly: '先に帰る', arrivesLate: '遅れて来る', stepsOut: '途中で抜ける' },
    from: '何番から',
    to: '何番まで',
    end: '最後',
    leavesAt: (time) => `${time}から不在`,
    backAt: (time) => `${time}から参加`,
    untilTheEnd: (from) => `${from + 1}番から最後まで`,
    turns: (from, to) => (from === to ? `${from + 1}番` : `${from + 1}〜${to + 1}番`),
    withTimes: (turns, from, to) => `${turns}（${from}〜${to}）`,
    afterLastTurn: '最後の番より後のため、保存されません',
  },

  times: {
    title: '時刻',
    start: '開始時刻',
    hint: '開始時刻を決めると、それぞれの番に時刻が付きます。',
    minutesPerTurn: '1回の長さ（分）',
    summary: (start, end, minutes) => `${start}〜${end}、${minutes}分ごとに交代`,
  },

  balance: {
    title: 'ほかの表と回数を調整',
    hint: '1日目などの当番表を選ぶと、そこで出番が少なかった人をこの表で多くします。',
    choose: '当番表を選ぶ',
    noOthers: 'このメンバーが入っている当番表は、ほかにまだありません。',
    limit: `選べる当番表は${MAX_BALANCED_TABLES}件までです。どれかの選択を外してください。`,
    notOnPhone: '端末にない表です。保存してある回数を使います。',
  },
};
