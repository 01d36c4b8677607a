import { screen } from '@testing-library/react-native';
import { aMember } from '../support/builders';
import { generate, setSteppers, startTable } from '../support/rule-setup';

async function generateForOneDrummer() {
  const phone = await startTable([aMember('Aoi', { roles: ['largeDrum'] })]);
  await setSteppers({
    'Number of turns': 4,
    Bell: 0,
    Drum: 0,
    'Large drum': 1,
    'Turns of rest': 1,
  });
  return generate(phone);
}

describe("four turns for one large drummer with one turn's rest", () => {
  test('are saved as a partial table', async () => {
    expect((await generateForOneDrummer()).state).toBe('partial');
  });

  test('come with a warning that lists the two empty turns', async () => {
    const { turns } = await generateForOneDrummer();
    const [first, second] = turns.filter(({ slots }) => slots[0].memberId === null);
    const list = new RegExp(`^Large drum: turns ${first.index + 1}(, |–)${second.index + 1}$`);
    expect(screen.getByText("2 slots can't be filled")).toBeOnTheScreen();
    expect(screen.getByText(list)).toBeOnTheScreen();
  });
});
