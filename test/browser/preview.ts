import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { launchChromium } from '../../dev/chromium';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import { seedStorage, type Seed } from '../support/stored-data';

const ORIGIN = 'http://localhost';
const EXPORT_FOLDER = 'dev/dist';

let browser: Browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => browser.close());

export const blankPage = () => browser.newPage();

/** Opens the exported preview on a phone-sized touch screen. Its files come from disk. */
export async function openPreview(route: string, seed: Seed = {}): Promise<Page> {
  const storage = createMemoryStorage();
  await seedStorage(storage, seed);
  const localStorage = [...storage.values].map(([name, value]) => ({ name, value }));
  const page = await browser.newPage({
    viewport: { width: 390, height: 700 },
    hasTouch: true,
    locale: 'en',
    storageState: { cookies: [], origins: [{ origin: ORIGIN, localStorage }] },
  });
  await page.route('**', (request) => request.fulfill({ path: fileFor(request.request().url()) }));
  await page.goto(ORIGIN + route);
  return page;
}

export async function press(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().tap();
}

function fileFor(url: string): string {
  const file = path.join(EXPORT_FOLDER, new URL(url).pathname);
  return path.extname(file) && existsSync(file) ? file : path.join(EXPORT_FOLDER, 'index.html');
}
