import { runInSlices } from './run-in-slices';

/** Work of `count` steps, on a clock that each step moves on by 5 ms. */
function start(count: number) {
  const run = { stepsTaken: 0, progress: [] as number[], cancelled: false };
  function* steps() {
    while (run.stepsTaken < count) yield ++run.stepsTaken / count;
    return 'finished';
  }
  const result = runInSlices(steps(), {
    now: () => new Date(run.stepsTaken * 5),
    isCancelled: () => run.cancelled,
    onProgress: (fraction) => run.progress.push(fraction),
  });
  return { run, result };
}

test('work that spans many slices gives its result', async () => {
  expect(await start(40).result).toBe('finished');
});

test('work pauses after about a frame', async () => {
  const { run, result } = start(40);
  expect(run.stepsTaken).toBe(3);
  await result;
});

test('quick work reports no progress', async () => {
  const { run, result } = start(10);
  await result;
  expect(run.progress).toEqual([]);
});

test('slow work reports progress once it has lasted 100 ms', async () => {
  const { run, result } = start(30);
  await result;
  expect(run.progress).toEqual([21 / 30, 24 / 30, 27 / 30, 1]);
});

test('very slow work reports no percent twice', async () => {
  const { run, result } = start(600);
  await result;
  expect(run.progress).toEqual([...new Set(run.progress)]);
});

test('cancelled work takes no further step and gives null', async () => {
  const { run, result } = start(40);
  run.cancelled = true;
  expect(await result).toBeNull();
  expect(run.stepsTaken).toBe(3);
});
