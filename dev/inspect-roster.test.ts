import { readFileSync } from 'node:fs';
import { inspectRoster } from './inspect-roster';

const fixture = (name: string) => readFileSync(`test/fixtures/rosters/${name}`);
const samples = String(fixture('expected.jsonl'))
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

test.each(samples)(
  '$file gives its members and questions',
  async ({ file, members, problemRows }) => {
    const problems = problemRows.map((row) => ({ row, message: expect.any(String) }));
    expect(await inspectRoster(fixture(file))).toEqual({
      ok: true,
      report: { kind: 'roster', members, problems },
    });
  },
);

test('a sheet that is not shown is named among the problems', async () => {
  const { report } = await inspectRoster(fixture('two-lists.xlsx'));
  expect(report.problems).toEqual([{ row: 1, message: expect.stringContaining('Adults') }]);
});
