import { fitText, LINE_HEIGHT } from './fit-text';

/** Holds five kanji at full size, and ten at the smallest. */
const BOX = { width: 104, size: 20, minSize: 10 };

function sizeAndLines(text) {
  const { size, height } = fitText(text, BOX);
  return { size, lines: Math.round(height / (size * LINE_HEIGHT)) };
}

test('a name that fits keeps the full size', () => {
  expect(sizeAndLines('山田 太郎')).toEqual({ size: 20, lines: 1 });
});

test('a longer name shrinks to stay on one line', () => {
  expect(sizeAndLines('長谷川 龍之介')).toEqual({ size: 16, lines: 1 });
});

test('a name too long for the smallest size wraps', () => {
  expect(sizeAndLines('名'.repeat(30))).toEqual({ size: 10, lines: 3 });
});

test('a word that fits on a line is not broken', () => {
  expect(sizeAndLines('アレクサンダ クリストファ ロドリゲスン').lines).toBe(3);
});

test('a kanji outside the basic plane is as wide as any other', () => {
  expect(sizeAndLines('𠮷'.repeat(5))).toEqual({ size: 20, lines: 1 });
});

test('narrow letters take less room than wide ones', () => {
  expect(sizeAndLines('Lili Ito').size).toBeGreaterThan(sizeAndLines('Momo Wam').size);
});
