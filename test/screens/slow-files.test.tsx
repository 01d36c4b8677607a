import { screen } from '@testing-library/react-native';
import { aTable } from '../support/builders';
import { aTableFile, aTransferFile } from '../support/files';
import { launchApp } from '../support/launch-app';
import { tap, wait } from '../support/person';
import { slowDown } from '../support/test-phone';

const tables = ['Day 1', 'Day 2', 'Day 3'].map((title) => aTable([{ drum: ['Aoi'] }], { title }));

const workEnds = () => wait(1000);

async function onSlowPhone() {
  const { phone } = await launchApp({ at: '/settings', tables });
  slowDown(phone);
  return phone;
}

test('a slow export shows its progress', async () => {
  await onSlowPhone();
  await tap('Export all data');
  expect(screen.getByRole('progressbar', { name: 'Making the file…' })).toBeOnTheScreen();
});

test('a slow export ends in the share sheet', async () => {
  const phone = await onSlowPhone();
  await tap('Export all data');
  await workEnds();
  expect(JSON.parse(phone.sharedFiles[0].text).tables).toHaveLength(3);
});

test('a cancelled export shares nothing', async () => {
  const phone = await onSlowPhone();
  await tap('Export all data');
  await tap('Cancel');
  await workEnds();
  expect(phone.sharedFiles).toEqual([]);
});

test('a file that is slow to read shows its progress', async () => {
  const phone = await onSlowPhone();
  await phone.tapFile(aTransferFile({ tables }));
  expect(screen.getByRole('progressbar', { name: 'Reading the file…' })).toBeOnTheScreen();
});

test('a file that is slow to read can then be imported', async () => {
  const phone = await onSlowPhone();
  await phone.tapFile(aTransferFile({ tables }));
  await workEnds();
  expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
});

test('a file that is tapped while another is being read takes its place', async () => {
  const phone = await onSlowPhone();
  await phone.tapFile(aTransferFile({ tables }));
  await phone.tapFile(aTableFile(aTable([{ drum: ['Ben'] }], { title: 'Autumn' })));
  await workEnds();
  expect(screen.getByText('Autumn')).toBeOnTheScreen();
});
