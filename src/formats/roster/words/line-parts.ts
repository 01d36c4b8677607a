import { cached } from './cached';
import { isPlainlyGrade } from './grade-words';
import { isLabel } from './headings';
import { hasLetters, isOtherDetail, wordsOf } from './name-words';
import { isPlainlyRoles } from './role-words';

/** A stretch of a typed line. `text` is whatever is neither grade nor roles: mostly a name. */
export type Part = Readonly<{ kind: 'text' | 'grade' | 'roles'; text: string }>;

const BULLET = /^[\s・･•●○◯◎■□◆◇▪▶▼★☆*＊+\-－–—→>]+/;
/** "1." or "①", but not the 3 of 3年 or 3rd. */
const NUMBERING =
  /^(no\.?\s?)?([①-⑳㉑-㉟㊱-㊿]|[\d０-９]{1,3}(?![\d０-９年歳才名人月/:-]|st|nd|rd|th)[.．]?)/i;
const PUNCTUATION = /[,，、､。;；:：/／|｜()（）[\]［］【】「」『』<>＜＞《》〈〉"…→]|\s[-–—－]\s/g;
const EMOJI = /[\ud83c-\ud83e][\udc00-\udfff]|[\u2600-\u27bf]|\ufe0f|\u20e3/g;
/** A grade typed straight after a name. Two characters come first, so 田中3年 stays 田中's. */
const JOINED_GRADE =
  /([^\s\d０-９ -~]{2}?)((?:小学?校?|中学?校?|高校?)?[1-6１-６]年生?|[小中高][1-6１-６])/g;
/** The dots of 山田・小3・鉦 separate. That of ジョン・スミス, between katakana, doesn't. */
const SEPARATING_DOT = /[・･](?![ァ-ヶｦ-ﾝ])|([^ァ-ーｦ-ﾟ])[・･]/g;
const POLITE_ENDING = /(です|[でを]お願いします)[!！\s]*$/;
const MOST_WORDS_IN_VALUE = 4;

/** Splits a line as people type one, such as "1. 山田 太郎（小3）鉦と太鼓". */
export const splitLine = cached((line: string): readonly Part[] => {
  const text = withoutBullet(line.replace(EMOJI, ' '));
  const phrases = text.replace(SEPARATING_DOT, '$1\n').replace(PUNCTUATION, '\n').split('\n');
  return phrases.flatMap(splitPhrase);
});

export function withoutBullet(line: string): string {
  return line.replace(BULLET, '').replace(NUMBERING, '');
}

const splitPhrase = cached((phrase: string): readonly Part[] => {
  const words = wordsOf(phrase.replace(POLITE_ENDING, '')).flatMap(splitOffGrade);
  const parts: Part[] = [];
  for (let start = 0; start < words.length;) {
    const previous = parts[parts.length - 1];
    const { kind, length } = longestKnown(
      words.slice(start, start + MOST_WORDS_IN_VALUE),
      previous,
    );
    const text = words.slice(start, start + length).join('');
    if (kind === 'text' && previous?.kind === 'text') {
      parts[parts.length - 1] = { kind, text: previous.text + text };
    } else {
      parts.push({ kind, text });
    }
    start += length;
  }
  return parts
    .map(({ kind, text }) => ({ kind, text: kind === 'text' ? withoutNoise(text) : text.trim() }))
    .filter(({ text }) => text !== '');
});

function splitOffGrade(word: string): string[] {
  if (isPlainlyGrade(word)) return [word];
  return word.replace(JOINED_GRADE, '$1\n$2\n').split('\n').filter(Boolean);
}

/** "large drum" and "junior high 2" are one value each, so the longest run of words wins. */
function longestKnown(words: readonly string[], previous: Part | undefined) {
  if (isNameThatLooksLikeRole(words, previous)) return { kind: 'text', length: 1 } as const;
  for (let length = words.length; length > 0; length--) {
    const text = words.slice(0, length).join('');
    // A school's own name can be any word, so it would swallow the name before it.
    if (length > 1 && /\s\S*(学校|高校)/.test(text.trim())) continue;
    if (isPlainlyGrade(text)) return { kind: 'grade', length } as const;
    if (isPlainlyRoles(text)) return { kind: 'roles', length } as const;
  }
  return { kind: 'text', length: 1 } as const;
}

/** Ann Bell and Kane Smith. */
function isNameThatLooksLikeRole([word = '', next = '']: readonly string[], previous?: Part) {
  if (!/^(Bell|Kane|Gong)\b/.test(word)) return false;
  const nameFollows = /^[A-Z]/.test(next) && !isPlainlyGrade(next) && !isPlainlyRoles(next);
  return previous ? previous.kind === 'text' : nameFollows;
}

/** Drops phone numbers, stray marks, and labels such as the 学年 of "学年：小3". */
function withoutNoise(text: string): string {
  const isNoise = (word: string) => !hasLetters(word) || isOtherDetail(word) || isLabel(word);
  return wordsOf(text)
    .filter((word) => !isNoise(word))
    .join('')
    .trim();
}
