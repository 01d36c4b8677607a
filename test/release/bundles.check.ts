import { readFileSync } from 'node:fs';
import { runExpo } from '../support/run-expo';

const FOLDER = 'dist/phone';
const HERMES_MAGIC = 'c61fbc03c103191f';

/** The Hermes compiler isn't published for Linux on Arm. */
const CAN_COMPILE = !(process.platform === 'linux' && process.arch === 'arm64');

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

beforeAll(() => {
  runExpo([
    'export',
    '--source-maps',
    '--output-dir',
    FOLDER,
    ...(CAN_COMPILE ? [] : ['--no-bytecode']),
  ]);
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const bundle = () =>
    `${FOLDER}/${readJson(`${FOLDER}/metadata.json`).fileMetadata[platform].bundle}`;
  const sourcesMatching = (pattern) =>
    readJson(`${bundle()}.map`).sources.filter((source) => pattern.test(source));

  if (CAN_COMPILE) {
    test('is Hermes bytecode', () => {
      expect(readFileSync(bundle()).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
    });
  }

  test("holds the phone's adapters", () => {
    expect(sourcesMatching(/^\/src\/device\//)).toContain('/src/device/phone-device.ts');
  });

  test('holds no stand-in, test or benchmark', () => {
    expect(sourcesMatching(/^\/(dev|test|bench)\/|\.test\.tsx?$/)).toEqual([]);
  });

  test('holds no development dependency', () => {
    const names = Object.keys(readJson('package.json').devDependencies);
    expect(sourcesMatching(new RegExp(`^/node_modules/(${names.join('|')})/`))).toEqual([]);
  });
});
