import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { version1 } from '../test/support/files';

const folder = mkdtempSync(join(tmpdir(), 'inspect-'));
afterAll(() => rmSync(folder, { recursive: true }));

function inspect(content: string | Uint8Array) {
  const path = join(folder, 'file');
  writeFileSync(path, content);
  const script = join(__dirname, 'inspect.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', script, path], { encoding: 'utf8' });
}

test('a table is printed as it would be imported', () => {
  const { table } = JSON.parse(version1('table.hayashi'));
  const report = JSON.parse(inspect(version1('table.hayashi')).stdout);
  expect(report).toEqual({ kind: 'table', table: { ...table, source: 'imported' } });
});

test('a transfer is printed with its members, tables and settings', () => {
  const { kind, members, tables, settings } = JSON.parse(version1('all.hayashidata'));
  const report = JSON.parse(inspect(version1('all.hayashidata')).stdout);
  expect(report).toMatchObject({ kind, members, tables, settings });
});

test('a member list is printed as a roster', () => {
  const report = JSON.parse(inspect('name,grade,roles\nAoi,E3,drum').stdout);
  expect(report).toMatchObject({ kind: 'roster', members: [{ name: 'Aoi' }], problems: [] });
});

test.each([
  ['broken JSON', '{"kind":"table","sche', 'It is damaged'],
  ["another app's JSON", '{"name":"Aoi"}', "It isn't a file from this app"],
  [
    'binary junk',
    new Uint8Array([0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 13]),
    "It isn't a file from this app",
  ],
])('%s is refused with its cause and exit code 1', (_what, content, cause) => {
  expect(inspect(content)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(cause),
  });
});
