import { searchKey } from '../../../domain/names';

/** In characters: 長谷川, or 健太郎. */
export const LONGEST_NAME_HALF = 3;

const LETTER =
  /[a-zａ-ｚÀ-ÖØ-öø-\u1fffぁ-ゖァ-ヺｦ-ﾝ\u3400-\u9fff\uac00-\ud7a3\uf900-\ufaff\ud840-\ud87f]/i;
const KANA_ONLY = /^[ぁ-ゖァ-ヺｦ-ﾝ][ぁ-ゞァ-ヾｦ-ﾟ\s]*$/;

/** Excel writes "?" for a kanji that Shift_JIS lacks, and #NAME? for a formula that failed. */
const GARBLED = /\ufffd|\?[^ -~]|[^ -~] ?\?|^\?+$|^#[A-Z/0]+[!?]?$/;

/** 山田 太郎、次郎, or four Japanese words. The dot of ジョン・スミス follows katakana, and isn't meant. */
const SEVERAL = /[ぁ-ゖ\u3400-\u9fff]\s?[、・&＆/／]|(\s+[ぁ-ヺ\u3400-\u9fff]+){3}/;

// The patterns below match a search key: lower case, half-width, in hiragana and without spaces.

const KIND_OF_PERSON = /^([男女](子|性|の子)?|子(供|ども)|(fe)?male|boy|girl)$/;
const CONTACT_OR_DATE = /\d[-/:.]\d|\d{4}|\d[月日歳才]|.@.|https?:/;
const TITLE =
  /名簿|一覧|りすと$|(めんばー|参加者)(?!\w+$)|年度|令和|囃子|保存会|町内会|自治会|子(ど?も|供)会|当番表|祭[り礼]|[お春夏秋大例本宵]祭|roster|members|participants|festival|(member|name|player)list|^listof/;
const FOOTER =
  /^(以上|(合|小|総)?計($|[\d:(])|[合集]計|人数|備考|注[:)意記]|[※#`]|\/\/|(sub|grand)?total|notes?:|page\d|end$|sep=)|\d[名人]|[人者]数$|作成|更新|現在|連絡先|問い?合|updated|exported|generated|printed/;
const SENTENCE =
  /[。!]|です|ます$|ました|ません|ください|下さい|お願い|よろしく|ありがとう|こんにちは|こんばんは|おはよう|お疲れ|^hello|^hi(all|everyone)|thanks|thankyou|please|here(is|are|'s)/;

export function hasLetters(text: string): boolean {
  return LETTER.test(text);
}

export function isKana(text: string): boolean {
  return KANA_ONLY.test(text);
}

export function isGarbled(name: string): boolean {
  return GARBLED.test(name);
}

export function isSeveralNames(text: string): boolean {
  return SEVERAL.test(text);
}

/** What lists often give beside a name, and the app doesn't keep. */
export function isOtherDetail(text: string): boolean {
  const key = searchKey(text);
  return CONTACT_OR_DATE.test(key) || KIND_OF_PERSON.test(key);
}

/** A title, a total, a greeting or the like: text around a list that is nobody's name. */
export function isRemark(text: string): boolean {
  const key = searchKey(text);
  return TITLE.test(key) || FOOTER.test(key) || SENTENCE.test(key);
}

export function isFooter(text: string): boolean {
  return FOOTER.test(searchKey(text));
}

export function couldBeName(text: string): boolean {
  return hasLetters(text) && !isOtherDetail(text) && !isRemark(text);
}

/** Each word keeps the space after it, so that a name is put together again as it was typed. */
export function wordsOf(text: string): string[] {
  return text.match(/\S+\s*/g) ?? [];
}
