import { searchKey } from '../../../domain/names';

const YES =
  /^([○◯〇◎●⚪⭕✓✔☑✅■★☆*れvo1y]|まる|丸|はい|可能?|有り?|あり|(でき|出来)(る|ます)|希望(する)?|担当|yes|true|ok)$/;
const NO =
  /^([×✕✖✗✘❌☐□\-ー―—–−‐・/0n]?|ばつ|いいえ|不可|無し?|なし|(でき|出来)(ない|ません)|希望しない|no|false|ng|n\/a)$/;
const EMOJI_STYLE = /\ufe0e|\ufe0f/g;

/** The letter x is its own kind, since it is a tick in English and a "no" in Japanese. */
export type Mark = 'yes' | 'no' | 'x' | 'unclear';

export function readMark(cell: string): Mark {
  const key = searchKey(cell).replace(EMOJI_STYLE, '');
  if (YES.test(key)) return 'yes';
  if (NO.test(key)) return 'no';
  return key === 'x' ? 'x' : 'unclear';
}
