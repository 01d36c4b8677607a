import { screen } from '@testing-library/react-native';
import { aMember, aTable } from '../support/builders';
import { version1 } from '../support/files';
import { launchApp, savedData } from '../support/launch-app';

const data = { members: [aMember('Aoi')], tables: [aTable([{ drum: ['Aoi'] }])] };
const corrupted = version1('all.hayashidata').slice(0, 2000);

test('a corrupted file shows an error', async () => {
  const { phone } = await launchApp(data);
  await phone.tapFile(corrupted);
  expect(await screen.findByText("This file can't be read")).toBeOnTheScreen();
});

test('a corrupted file leaves the data unchanged', async () => {
  const { phone } = await launchApp(data);
  await phone.tapFile(corrupted);
  expect(await savedData(phone)).toMatchObject(data);
  expect(phone.storage.writtenKeys()).toEqual([]);
});
