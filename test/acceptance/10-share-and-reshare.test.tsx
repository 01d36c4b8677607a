import { screen } from '@testing-library/react-native';
import { readText, version1 } from '../support/files';
import { launchApp, savedData } from '../support/launch-app';
import { goBack, press } from '../support/person';
import type { TestPhone } from '../support/test-phone';

const { table } = readText(version1('table.hayashi')).file;

async function shareOpenTable(phone: TestPhone, audience?: string): Promise<Uint8Array> {
  await press('Share');
  await press('Table file');
  if (audience) await phone.answer(audience);
  return new TextEncoder().encode(phone.sharedFiles[0].text);
}

async function shareFromOrganiser(audience: string): Promise<Uint8Array> {
  const { phone } = await launchApp({ tables: [table], at: `/tables/${table.id}` });
  return shareOpenTable(phone, audience);
}

async function importOnNewPhone(file: Uint8Array): Promise<TestPhone> {
  const { phone } = await launchApp();
  await phone.tapFile(file);
  await press('Import');
  return phone;
}

test('a table shared from A to B, and from B to C, is identical on C', async () => {
  const b = await importOnNewPhone(await shareFromOrganiser('A fellow organiser'));
  const c = await importOnNewPhone(await shareOpenTable(b, 'A fellow organiser'));
  expect((await savedData(c)).tables).toEqual([{ ...table, source: 'imported' }]);
});

test('a family copy reaches C identical but for the forbidden pairs', async () => {
  const b = await importOnNewPhone(await shareFromOrganiser('Members and families'));
  const c = await importOnNewPhone(await shareOpenTable(b));
  const rules = { ...table.rules, forbiddenPairs: [] };
  expect((await savedData(c)).tables).toEqual([{ ...table, rules, source: 'imported' }]);
});

test('B marks the table as imported', async () => {
  await importOnNewPhone(await shareFromOrganiser('Members and families'));
  await goBack();
  expect(screen.getByText('Imported')).toBeOnTheScreen();
});
