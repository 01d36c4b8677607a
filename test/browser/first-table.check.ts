import type { Page } from 'playwright-core';
import { openPreview, press } from './preview';

async function pickFile(page: Page, button: string, file: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, new RegExp(button)),
  ]);
  await chooser.setFiles(file);
}

async function firstLineUp(page: Page) {
  const slots = page.getByLabel(/^Turn 1 of 20, /).filter({ visible: true });
  await slots.first().waitFor();
  return slots.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel));
}

test('the sample group gets a table whose file opens in a second, empty preview', async () => {
  const organiser = await openPreview('/members');
  await press(organiser, 'Add many');
  await pickFile(organiser, 'Choose a file', 'dev/sample-roster.csv');
  await press(organiser, /^Confirm/);
  await organiser.getByRole('tab', { name: 'Tables' }).tap();
  await press(organiser, /^New/);
  await organiser.getByRole('textbox', { name: 'Title' }).fill('Night parade');
  await press(organiser, 'Generate');
  await press(organiser, 'Done');
  const lineUp = await firstLineUp(organiser);
  await press(organiser, 'Share');
  const [file] = await Promise.all([
    organiser.waitForEvent('download'),
    press(organiser, /^Table file/),
  ]);

  const parent = await openPreview('/');
  await pickFile(parent, 'Open a file', await file.path());
  await press(parent, 'Import');

  expect(await firstLineUp(parent)).toEqual(lineUp);
});
