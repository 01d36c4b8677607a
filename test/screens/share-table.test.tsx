import { screen } from '@testing-library/react-native';
import { aTable } from '../support/builders';
import { openTable } from '../support/one-table';
import { doublePress, press, tap, TWO_FRAMES, wait } from '../support/person';

const ONE_TAP_WAYS = ['PDF to print', 'The whole table as text', 'Table file', 'CSV'];
const PAIRS = [['Aoi', 'Ben']];

async function openShare(rules = {}) {
  const table = aTable([{ drum: ['Aoi'] }, { drum: ['Ben'] }], {
    id: 'eve',
    title: '7/17 宵宮',
    rules,
  });
  const { phone } = await openTable(table, '/share');
  return phone;
}

const everythingShared = (phone) => [
  ...phone.sharedPdfs,
  ...phone.sharedTexts,
  ...phone.sharedFiles,
];

test.each(['PDF to print', 'Table file', 'CSV'])('"%s" is named after the title', async (way) => {
  const phone = await openShare();

  await press(way);

  expect(everythingShared(phone)).toMatchObject([{ name: '7-17 宵宮' }]);
});

test.each(ONE_TAP_WAYS)('a double tap on "%s" shares once', async (way) => {
  const phone = await openShare();

  await doublePress(way);

  expect(everythingShared(phone)).toHaveLength(1);
});

test.each(ONE_TAP_WAYS)('"%s" says when sharing is not available', async (way) => {
  const phone = await openShare();
  phone.canShare = false;

  await press(way);

  expect(phone.alert.title).toBe('Sharing is not available on this device');
});

test('nothing is claimed afterwards, since the share sheet may have been cancelled', async () => {
  const phone = await openShare();

  await press('The whole table as text');

  expect([...phone.alerts, ...phone.announcements]).toEqual([]);
});

test('the whole table is shared as text', async () => {
  const phone = await openShare();

  await press('The whole table as text');

  expect(phone.sharedTexts[0]).toContain('■ Turn 1\nDrum: Aoi\n\n■ Turn 2\nDrum: Ben');
});

test("one member's turns after another's are shared as text", async () => {
  const phone = await openShare();
  await press("One member's turns as text");

  await press('Aoi');
  await press('Ben');

  expect(phone.sharedTexts).toEqual([
    expect.stringContaining('Turns for Aoi\n■ Turn 1 (Drum)'),
    expect.stringContaining('Turns for Ben\n■ Turn 2 (Drum)'),
  ]);
});

test('the table is shared as CSV', async () => {
  const phone = await openShare();

  await press('CSV');

  expect(phone.sharedFiles).toMatchObject([
    { kind: 'csv', text: '\uFEFFTurn,Drum\r\n1,Aoi\r\n2,Ben\r\n' },
  ]);
});

describe('the PDF', () => {
  test('has "Find your name" only when it is ticked', async () => {
    const phone = await openShare();

    await press('PDF to print');
    await press('Add "Find your name"');
    await press('PDF to print');

    expect(phone.sharedPdfs.map(({ html }) => html.includes('Find your name'))).toEqual([
      false,
      true,
    ]);
  });

  test('offers Retry when it fails', async () => {
    const phone = await openShare();
    phone.canRenderPdf = false;
    await press('PDF to print');
    expect(phone.alert.title).toBe("Couldn't make the PDF");

    phone.canRenderPdf = true;
    await phone.answer('Retry');
    await wait(TWO_FRAMES);

    expect(phone.sharedPdfs).toHaveLength(1);
  });

  test('is not laid out before its spinner has been painted', async () => {
    const phone = await openShare();

    await tap('PDF to print');
    await wait();

    expect(screen.getByRole('button', { name: 'PDF to print' })).toBeBusy();
    expect(phone.sharedPdfs).toEqual([]);
  });

  describe('while it renders', () => {
    async function startSlowPdf() {
      const phone = await openShare();
      phone.device.sharePdf = () => new Promise(() => {});
      await press('PDF to print');
      return phone;
    }

    test('shows progress', async () => {
      await startSlowPdf();

      expect(screen.getByRole('button', { name: 'PDF to print' })).toBeBusy();
    });

    test('keeps another share sheet from opening', async () => {
      const phone = await startSlowPdf();

      await press('CSV');

      expect(phone.sharedFiles).toEqual([]);
    });
  });
});

describe('the file of a table with forbidden pairs', () => {
  test('asks who it is for, with families first', async () => {
    const phone = await openShare({ forbiddenPairs: PAIRS });

    await press('Table file');

    expect(phone.alert.choices.map(({ label }) => label)).toEqual([
      'Members and families',
      'A fellow organiser',
    ]);
  });

  test.each([
    ['Members and families', []],
    ['A fellow organiser', PAIRS],
  ])('for "%s" has the pairs %j', async (audience, pairs) => {
    const phone = await openShare({ forbiddenPairs: PAIRS });

    await press('Table file');
    await phone.answer(audience);

    expect(JSON.parse(phone.sharedFiles[0].text).table.rules.forbiddenPairs).toEqual(pairs);
  });

  test('is not shared when the question is cancelled', async () => {
    const phone = await openShare({ forbiddenPairs: PAIRS });

    await press('Table file');
    await phone.answer('Cancel');

    expect(phone.sharedFiles).toEqual([]);
  });
});
