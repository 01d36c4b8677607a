import { searchKey } from '../../../domain/names';
import { inRoleOrder, ROLES, type Role } from '../../../domain/roles';
import { cached } from './cached';

// The patterns here match a search key: lower case, half-width, in hiragana and without spaces.

const SPELLINGS: Record<Role, RegExp> = {
  bell: /(摺り?|すり|当た?り|あたり)?(鉦鼓?|鐘|[かが]ね)|ちゃんちき|こんちき|べる|bells?|gong|(atari|suri)?[kg]ane/g,
  drum: /(小|こ|和|(附け?|付け?)?締め?|〆|しめ)?(太鼓|[ただ]いこ)(\(小\)|小$)?|(附け?|付け?)?締め?|(small|shime|ko)?-?(drum(mer|s)?|[td]aiko)|shime/g,
  largeDrum:
    /(大|おお|長胴)(太鼓|[ただ]いこ)|太鼓(\(大\)|大$)|大胴|おおどう?|(large|big|bass)[-_]?(drums?|taiko)|(oo?|ō)-?[td]aiko/g,
};

const DRUM_SIZES = new Map<string, Role>([
  ['小', 'drum'],
  ['大', 'largeDrum'],
]);

/** 大太鼓 contains 太鼓, so the scarcer role's words are taken out first. */
const SCARCEST_FIRST = [...ROLES].reverse();

const EVERY_ROLE =
  /^(全部|ぜんぶ|全て|すべて|(何|なん|どれ)でも|all(roles)?|any)(可|ok|できる|できます)?$/;
const NO_ROLE = /^([-ー―—–−‐×]|なし|無し?|none|n\/a)$/;
const JOINING_WORDS =
  /および|及び|または|担当|希望|のみ|できます|できる|です|only|and|or|ok|[とやも可○〇◯◎,、。.・·/;:|&+()[\]"]/g;

/** `understood` is false if the text says more than these roles, such as 笛 or 太鼓以外. */
export type RolesRead = Readonly<{ roles: readonly Role[]; understood: boolean }>;

export const readRoles = cached((text: string): RolesRead => {
  let rest = searchKey(text);
  if (EVERY_ROLE.test(rest)) return { roles: ROLES, understood: true };
  if (rest === '' || NO_ROLE.test(rest)) return { roles: [], understood: true };

  const found: Role[] = [];
  for (const role of SCARCEST_FIRST) {
    const without = rest.replace(SPELLINGS[role], ',');
    if (without !== rest) found.push(role);
    rest = without;
  }
  return { roles: inRoleOrder(found), understood: rest.replace(JOINING_WORDS, '') === '' };
});

/** Whether the text names roles and says nothing else. */
export function isPlainlyRoles(text: string): boolean {
  const { roles, understood } = readRoles(text);
  return understood && roles.length > 0;
}

/** The drum that a bare 小 or 大 may stand for. It may as well be a coat's size, or a school. */
export function drumOfSize(text: string): Role | undefined {
  return DRUM_SIZES.get(text);
}
