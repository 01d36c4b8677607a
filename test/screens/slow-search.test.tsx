import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { someMembers } from '../support/builders';
import { savedData } from '../support/launch-app';
import { tap, wait } from '../support/person';
import { generate, startTable } from '../support/rule-setup';
import { slowDown } from '../support/test-phone';

async function startSlowSearch() {
  const phone = await startTable(someMembers(30));
  slowDown(phone);
  await tap('Generate');
  return phone;
}

test('a slow search shows its progress', async () => {
  await startSlowSearch();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('a slow search ends in a table', async () => {
  const phone = await startSlowSearch();
  expect((await savedData(phone)).tables).toHaveLength(1);
});

test('Cancel makes no table', async () => {
  const phone = await startSlowSearch();
  await tap('Cancel');
  expect((await savedData(phone)).tables).toEqual([]);
});

test('Generate works again after Cancel', async () => {
  const phone = await startSlowSearch();
  await tap('Cancel');
  await wait();
  expect(await generate(phone)).toBeDefined();
});

test('changing a rule cancels the search for the old ones', async () => {
  const phone = await startSlowSearch();
  await tap('Increase: Drum');
  expect((await savedData(phone)).tables).toEqual([]);
});

test('leaving the screen cancels the search', async () => {
  const phone = await startSlowSearch();
  await act(async () => router.back());
  await phone.answer('Discard');
  expect((await savedData(phone)).tables).toEqual([]);
});
