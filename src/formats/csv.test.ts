import { toCsv, unguard } from './csv';

test('the text has the byte order mark and line ends that Excel expects', () => {
  expect(
    toCsv([
      ['氏名', '学年'],
      ['髙橋 花', '小6'],
    ]),
  ).toBe('\uFEFF氏名,学年\r\n髙橋 花,小6\r\n');
});

test('commas, quotes and line breaks stay inside their cell', () => {
  expect(toCsv([['a,b', 'say "hi"', 'x\ny']])).toBe('\uFEFF"a,b","say ""hi""","x\ny"\r\n');
});

test.each(['=1+1', '+81', '-Ken', '@home', '＝A1', '=1\n+1'])('%j stays text', (cell) => {
  expect(toCsv([[cell]])).toBe(`\uFEFF"'${cell}"\r\n`);
});

test.each(['=1+1', "'Ana", "'=1"])('the guard before %j comes off again', (cell) => {
  expect(unguard(`'${cell}`)).toBe(cell);
});

test('an apostrophe that is no guard stays', () => {
  expect(unguard("'Ana")).toBe("'Ana");
});
