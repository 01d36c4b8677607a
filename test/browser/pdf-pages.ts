import { execFileSync } from 'node:child_process';
import { blankPage } from './preview';

/** A Japanese font's box is far taller than its letters, so only the box's middle is of use. */
export type Word = { text: string; left: number; right: number; middle: number };

const PAGE = /<page width="(.+?)" height="(.+?)">(.*?)<\/page>/gs;
const WORD = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)<\/word>/g;

/** Prints `html` to a PDF, and reads back each page's size and words, in points. */
export async function printAndRead(html: string) {
  const page = await blankPage();
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  const layout = execFileSync('pdftotext', ['-raw', '-bbox', '-', '-'], {
    input: pdf,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return [...layout.matchAll(PAGE)].map(([, width, height, body]) => {
    const words = [...body.matchAll(WORD)].map(toWord);
    const textWithoutSpaces = words.map(({ text }) => text).join('');
    return { width: Number(width), height: Number(height), words, textWithoutSpaces };
  });
}

function toWord(match: RegExpMatchArray): Word {
  const [left, top, right, bottom] = match.slice(1, 5).map(Number);
  return { text: match[5], left, right, middle: (top + bottom) / 2 };
}
