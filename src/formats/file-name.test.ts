import fc from 'fast-check';
import { safeFileName } from './file-name';

const anyText = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });

test('a Japanese title is kept as typed', () => {
  expect(safeFileName('令和９年 﨑山町の秋祭り（宵宮）')).toBe('令和９年 﨑山町の秋祭り（宵宮）');
});

test.each([
  ['a date with slashes', '10/12 宵宮', '10-12 宵宮'],
  ['a path', '../../tables', 'tables'],
  ['characters that Windows refuses', 'Day 1: "A" or <B>?', 'Day 1- -A- or -B'],
  ['characters that mean something in a URL', 'Float #2 100%', 'Float -2 100'],
  ['line breaks', 'Day\r\n1', 'Day 1'],
  ['a mark that reverses the text', 'rota\u202Efdp', 'rotafdp'],
  ['half of a character', 'rota\uD842', 'rota'],
  ['a leading dot', '.hidden', 'hidden'],
  ['a trailing dot', 'Day 1...', 'Day 1'],
  ['the name of a Windows device', 'CON', '_CON'],
  ['a device name with an extension', 'nul.txt', '_nul.txt'],
  ['nothing usable', ' /?. ', 'hayashi-rota'],
])('a title with %s is made safe', (_kind, title, name) => {
  expect(safeFileName(title)).toBe(name);
});

test('a long title is cut between characters', () => {
  expect(safeFileName('𠮷'.repeat(100))).toBe('𠮷'.repeat(60));
});

test('any name fits in 255 bytes with the longest extension', () => {
  fc.assert(
    fc.property(anyText, (title) => {
      expect(Buffer.byteLength(`${safeFileName(title)}.hayashidata`)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});

test('any name is one plain part of a path', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii' }), (title) => {
      expect(safeFileName(title)).toMatch(/^(?![ .])[^\\/:*?"<>|\p{Cc}]+(?<![ .])$/u);
    }),
    { seed: 1 },
  );
});
