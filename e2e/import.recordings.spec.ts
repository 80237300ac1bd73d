import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { expectAnalysed, importFiles } from './support/import.ts';

const recording = (path: string) => readFile(join(process.env.PUMPFOIL_RECORDINGS, path));
const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const numberIn = async (page: Page, name: string) => Number((await figure(page, name).innerText()).match(/[\d.]+/)[0]);

test('a real GPS track shows its foiling distance, and no pumps', async ({ page, openApp }) => {
  await openApp();
  await importFiles(page, { 'three-runs.gpx': await recording('pumpfoil/three-runs.gpx') });
  await expectAnalysed(page);
  await expect(figure(page, 'Foiling distance')).toContainText(/1\.3\d\s*km/);
  await expect(figure(page, 'Pumps')).toContainText('no data');
});

test('a real wrist recording shows about 80 pumps', async ({ page, openApp }) => {
  await openApp();
  await importFiles(page, { 'wrist-run-3.pfs': await recording('pumpfoil/wrist-run-3.pfs') });
  await expectAnalysed(page);
  expect(await numberIn(page, 'Foiling distance')).toBeGreaterThan(100);
  expect(Math.abs((await numberIn(page, 'Pumps')) - 80)).toBeLessThanOrEqual(8);
});

test('a FIT file that was never finished comes in with a notice', async ({ page, openApp }) => {
  await openApp();
  await importFiles(page, { 'unterminated.fit': await recording('formats/unterminated.fit') });
  await expect(page.getByRole('dialog', { name: '1 session imported' })).toContainText('The file is cut off.');
});
