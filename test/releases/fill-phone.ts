import { writeFile } from 'node:fs/promises';
import { chromium, type Page } from '@playwright/test';
import { expectAnalysed, importFiles } from '../../e2e/support/import.ts';
import config from '../../playwright.config.ts';
import { type Fixtures, SESSION_IDS, TOKEN_PLACEHOLDER } from './releases.ts';

const JWT = /eyJ[\w-]+\.eyJ[\w-]+\.[\w-]+/g;

/** Uses the app as the first rider, and saves all that it stored. e2e/releases.spec.ts reads it back. */
export async function fillPhone(signInLink: string, spotId: string, fixtures: Fixtures): Promise<void> {
  const { launchOptions, ...options } = config.use;
  const browser = await chromium.launch(launchOptions);
  try {
    const context = await browser.newContext({ ...options, baseURL: signInLink });
    const page = await context.newPage();
    await page.goto(signInLink);
    await page.getByRole('button', { name: /Latest session/ }).waitFor();
    await visitKeptScreens(page, spotId);
    await enterLocalData(page, fixtures);

    const [{ origin: _differsEachTime, ...stored }] = (await context.storageState({ indexedDB: true })).origins;
    await writeFile(fixtures.phoneStorage, `${JSON.stringify(stored, null, 2).replace(JWT, TOKEN_PLACEHOLDER)}\n`);
  } finally {
    await browser.close();
  }
}

/** The screens whose data the app keeps for use without signal. */
async function visitKeptScreens(page: Page, spotId: string): Promise<void> {
  for (const path of ['history', 'records', 'progress', 'foils', `spots/${spotId}`]) {
    await page.goto(path, { waitUntil: 'networkidle' });
  }
}

async function enterLocalData(page: Page, { readSessionFile }: Fixtures): Promise<void> {
  await page.goto('watch');
  await page.getByRole('button', { name: 'Remove page 1', exact: true }).click();
  await page.getByLabel('Low limit').fill('5.5');
  await page.getByLabel('High limit').fill('14');
  await page.getByRole('button', { name: 'Send to watch' }).click();
  await page.getByText(/^Version 1 /).waitFor();

  await page.goto('profile');
  await page.getByRole('textbox', { name: 'Weight' }).fill('73,2');
  await page.getByRole('textbox', { name: 'Your feedback' }).fill('Half a thought');

  await page.goto(`sessions/${SESSION_IDS.shared}`, { waitUntil: 'networkidle' });
  await expectAnalysed(page);
  await page.goto(`sessions/${SESSION_IDS.overruled}`, { waitUntil: 'networkidle' });
  await page.getByRole('textbox', { name: 'Note' }).fill('Towed back, not yet saved');

  await page.goto('history');
  await page.getByRole('button', { name: 'Import a file' }).waitFor();
  await page.context().setOffline(true);
  await importFiles(page, { 'queued.pfs': readSessionFile('queued') });
  await page.getByText('Raw distance').filter({ visible: true }).waitFor();
}
