import type { Page } from 'playwright-core';
import { someMembers } from '../support/builders';
import { drag, middleAtRest } from './finger';
import { openPreview } from './preview';
import { groupWithTable } from './tables';

const GROUP = groupWithTable(someMembers(30), {
  turnCount: 20,
  required: { bell: 4, drum: 4, largeDrum: 2 },
});
const ON_THE_PAGE = { x: 320, y: 350 };

const headingOf = (page: Page, turn: number) =>
  page.getByRole('heading', { name: `Turn ${turn}`, exact: true });

/** The label names the turn, and that turn's page comes to rest on the screen. */
async function expectTurn(page: Page, turn: number) {
  await page.getByText(`Turn ${turn} / 20`).waitFor();
  const { x } = await middleAtRest(headingOf(page, turn));
  expect(x).toBeGreaterThan(0);
  expect(x).toBeLessThan(page.viewportSize().width / 2);
}

async function openTurn(turn: number) {
  const page = await openPreview(`/tables/table?turn=${turn - 1}`, GROUP);
  await expectTurn(page, turn);
  return page;
}

describe('the pager', () => {
  test('a flick to the left turns one page on', async () => {
    const page = await openTurn(1);
    await drag(page, ON_THE_PAGE, { x: -150 }, 0.12);
    await expectTurn(page, 2);
  });

  test('a flick to the right turns one page back', async () => {
    const page = await openTurn(5);
    await drag(page, { ...ON_THE_PAGE, x: 100 }, { x: 150 }, 0.12);
    await expectTurn(page, 4);
  });

  test('a long, slow drag turns one page on', async () => {
    const page = await openTurn(1);
    await drag(page, ON_THE_PAGE, { x: -280 }, 2);
    await expectTurn(page, 2);
  });

  test('a drag upwards scrolls the turn', async () => {
    const page = await openTurn(1);
    const heading = headingOf(page, 1);
    const before = await middleAtRest(heading);
    await drag(page, ON_THE_PAGE, { x: -10, y: -180 }, 1);
    expect((await middleAtRest(heading)).y).toBeLessThan(before.y - 100);
  });

  test('dragging the slider to 15 shows turn 15', async () => {
    const page = await openTurn(1);
    const { x, y, width, height } = await page.getByLabel('Turn', { exact: true }).boundingBox();
    const thumb = { x: x + 10, y: y + height * 0.7 };
    await drag(page, thumb, { x: ((width - 20) * 14) / 19 }, 1);
    await expectTurn(page, 15);
  });
});

test("swiping a table's card to the left uncovers Delete", async () => {
  const page = await openPreview('/', GROUP);
  const card = await middleAtRest(page.getByRole('button', { name: /^夏祭り/ }));
  await drag(page, { ...card, x: 300 }, { x: -250 }, 0.4);
  // With the mouse: Chromium takes a touch so soon after a swipe as stopping it.
  await page.getByText('Delete', { exact: true }).click();
  expect(await page.getByRole('alertdialog').textContent()).toContain('Delete "夏祭り"?');
});

describe('the whole table, scrolled sideways and down', () => {
  async function openScrolled() {
    const page = await openPreview('/tables/table/overview', GROUP);
    await page.getByText('M01').waitFor();
    await drag(page, ON_THE_PAGE, { x: -290 }, 2);
    await drag(page, { x: 320, y: 550 }, { y: -300 }, 2);
    const turn = await middleAtRest(page.getByRole('button', { name: 'Turn 10', exact: true }));
    const name = await middleAtRest(page.getByText('M14'));
    return { page, turn, name };
  }

  test('keeps the names and the turns in view', async () => {
    const { turn, name } = await openScrolled();
    expect(name.x).toBeGreaterThan(0);
    expect(turn.y).toBeGreaterThan(0);
  });

  test('opens the turn under the finger', async () => {
    const { page, turn, name } = await openScrolled();
    await page.mouse.click(turn.x, name.y);
    await expectTurn(page, 10);
  });
});
