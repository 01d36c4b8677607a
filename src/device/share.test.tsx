import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { onPlatform } from '../../test/support/native-side';
import { shareFile, sharePdf, shareText } from './share';
import { removeOldShares } from './share-cache';

const HOUR = 60 * 60 * 1000;
const TABLE = { kind: 'table', name: 'Summer', text: '{}' };
const PAGE = { name: 'Summer', html: '<p>Turn 1</p>', margin: 28 };

const offeredFile = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(() => jest.useFakeTimers());

describe('a file', () => {
  test.each([
    ['table', '夏祭り.hayashi'],
    ['transfer', '夏祭り.hayashidata'],
    ['csv', '夏祭り.csv'],
  ])('of kind %s is offered as %s', async (kind, fileName) => {
    await shareFile({ kind, name: '夏祭り', text: '' });
    expect(offeredFile().name).toBe(fileName);
  });

  test('is written as UTF-8, with its BOM', async () => {
    await shareFile({ ...TABLE, text: '\uFEFF鉦' });
    expect([...(await offeredFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xe9, 0x89, 0xa6]);
  });

  test('is not replaced by a later one of the same name', async () => {
    await shareFile({ ...TABLE, text: 'for families' });
    const first = offeredFile();
    await shareFile({ ...TABLE, text: 'for an organiser' });
    expect(await first.text()).toBe('for families');
  });

  test('is not offered where sharing is unavailable', async () => {
    isAvailableAsync.mockResolvedValue(false);
    expect(await shareFile(TABLE)).toBe('unavailable');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('that the share sheet fails on is rejected', async () => {
    shareAsync.mockRejectedValue(new Error('Failed to share the file'));
    await expect(shareFile(TABLE)).rejects.toThrow('Failed to share');
  });

  onPlatform('ios', () => {
    test('is offered under its UTI', async () => {
      await shareFile(TABLE);
      expect(shareAsync.mock.lastCall[1]).toEqual({ UTI: 'app.hayashirota.table' });
    });
  });

  onPlatform('android', () => {
    test('is offered under its MIME type', async () => {
      await shareFile(TABLE);
      expect(shareAsync.mock.lastCall[1]).toEqual({ mimeType: 'application/x-hayashi-table' });
    });

    test('that is shared while the sheet is still open raises no error', async () => {
      shareAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_SHARING_IN_PROGRESS' }));
      expect(await shareFile(TABLE)).toBe('shown');
    });
  });
});

describe('a PDF', () => {
  test("is offered under the page's name", async () => {
    await sharePdf(PAGE);
    expect(offeredFile().name).toBe('Summer.pdf');
  });

  test('is offered as it was rendered', async () => {
    await sharePdf(PAGE);
    expect(await offeredFile().text()).toBe('%PDF');
  });

  test("is rendered on A4 with the page's margins, whatever the phone's text size", async () => {
    await sharePdf(PAGE);
    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Turn 1</p>',
      width: 595,
      height: 842,
      margins: { top: 28, right: 28, bottom: 28, left: 28 },
      textZoom: 100,
    });
  });

  test('is not rendered where sharing is unavailable', async () => {
    isAvailableAsync.mockResolvedValue(false);
    expect(await sharePdf(PAGE)).toBe('unavailable');
    expect(printToFileAsync).not.toHaveBeenCalled();
  });

  test('is rejected when rendering fails', async () => {
    printToFileAsync.mockRejectedValue(new Error('Could not write the PDF'));
    await expect(sharePdf(PAGE)).rejects.toThrow('Could not write');
  });

  test('is rejected when rendering never ends', async () => {
    printToFileAsync.mockReturnValue(new Promise(() => {}));
    const outcome = sharePdf(PAGE).catch((error) => error.message);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await outcome).toBe('The PDF took too long');
  });
});

test('text is offered as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  expect(await shareText('1番 鉦')).toBe('shown');
  expect(Share.share).toHaveBeenCalledWith({ message: '1番 鉦' });
});

describe('a later start', () => {
  test('keeps a file that the receiving app may still read', async () => {
    await shareFile(TABLE);
    jest.advanceTimersByTime(HOUR);
    removeOldShares();
    expect(offeredFile().exists).toBe(true);
  });

  test('removes a file that was shared over a day ago', async () => {
    await sharePdf(PAGE);
    jest.advanceTimersByTime(25 * HOUR);
    removeOldShares();
    expect(offeredFile().exists).toBe(false);
  });

  test('goes on when nothing was ever shared', () => {
    expect(removeOldShares).not.toThrow();
  });
});
