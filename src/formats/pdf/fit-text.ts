/**
 * The phone picks the font and can't be asked how wide a text comes out. So each kind of character
 * counts as the widest that it is, in ems, in the bold faces of Helvetica, Roboto, Hiragino and Noto.
 */
const WIDTHS: readonly [RegExp, number][] = [
  [/[ ijlI.,:;'!]/, 0.31],
  [/[frt()-]/, 0.41],
  [/[mwMW@%]/, 1],
  [/[A-Z&]/, 0.78],
  [/[!-~｡-ﾟ]/, 0.61],
  [/[À-ž\u3000-\u9FFF\uF900-\uFAFF！-｠\u{20000}-\u{3FFFF}]/u, 1],
];

/** Emoji, and scripts that we know nothing about. */
const OTHER_WIDTH = 1.4;

/** Room for rounding, and for a font that is a little wider still. */
const SAFETY = 1.02;

export const LINE_HEIGHT = 1.2;

/** Sizes are in points. The text takes no more than `height` when the browser wraps it. */
export type FittedText = Readonly<{ text: string; size: number; height: number }>;

type Box = Readonly<{ width: number; size: number; minSize?: number }>;

export function widthInEms(text: string): number {
  return [...text].reduce((width, character) => width + characterWidth(character), 0);
}

/** Sets `text` on one line if that takes type no smaller than `minSize`, and otherwise wraps it. */
export function fitText(text: string, { width, size, minSize = size }: Box): FittedText {
  const sizeOnOneLine = downToHalfPoint(width / widthInEms(text));
  const fitted = Math.max(minSize, Math.min(size, sizeOnOneLine));
  const lines = fitted <= sizeOnOneLine ? 1 : countLines(text, width / fitted);
  return { text, size: fitted, height: lines * fitted * LINE_HEIGHT };
}

function downToHalfPoint(size: number): number {
  return Math.floor(2 * size) / 2;
}

/** Wraps as the sheet's style does: between words, and within one only if it is wider than a line. */
function countLines(text: string, lineWidth: number): number {
  let lines = 1;
  let used = 0;
  const wrapBefore = (width: number) => {
    if (used === 0 || used + width <= lineWidth) return;
    lines += 1;
    used = 0;
  };
  for (const word of text.match(/[^\s\p{P}]*[\s\p{P}]?/gu) ?? []) {
    wrapBefore(widthInEms(word.trimEnd()));
    for (const character of word) {
      if (character !== ' ') wrapBefore(characterWidth(character));
      used += characterWidth(character);
    }
  }
  return lines;
}

/** A sheet tries each name in many layouts, and the patterns are slow. */
const knownWidths = new Map<string, number>();

function characterWidth(character: string): number {
  const known = knownWidths.get(character);
  if (known) return known;
  const width = SAFETY * (WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? OTHER_WIDTH);
  knownWidths.set(character, width);
  return width;
}
