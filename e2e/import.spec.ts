import { deleteSession, listSessions } from '@pumpfoil/core/api/sessions';
import { sessionToGpx } from '@pumpfoil/core/export/gpx';
import { gzipSync, strToU8, zipSync } from 'fflate';
import { expect, expectAccessible, ride, test } from './support/fixtures.ts';
import { expectAnalysed, importFiles } from './support/import.ts';

const sessionsOf = async (rider) => (await rider.call(listSessions, { query: { limit: 200 } })).items;
const rideOn = (day: number, durationS = 60) =>
  ride({ seed: day, durationS, startedAt: new Date(Date.UTC(2026, 4, day, 9)).toISOString() });
const gpxOn = (day: number, durationS?: number) => strToU8(sessionToGpx(rideOn(day, durationS).recording, 'Ride'));

test('one tap takes a newcomer to the demo session, and a second tap elsewhere makes no second one', async ({
  page,
  browser,
  openApp,
  rider,
}) => {
  const elsewhere = await browser.newPage();
  await openApp(undefined, { page: elsewhere });
  await expect(elsewhere.getByRole('button', { name: 'Try a demo session' })).toBeVisible();
  await openApp();
  for (const device of [page, elsewhere]) {
    await device.getByRole('button', { name: 'Try a demo session' }).click();
    await expectAnalysed(device);
    await expect(device.getByText('Simulated').filter({ visible: true })).toBeVisible();
  }
  await elsewhere.close();
  expect(await sessionsOf(rider)).toMatchObject([{ simulated: true, status: 'analyzed' }]);
});

test('files and archives come in together, and the report says what became of each', async ({
  page,
  openApp,
  rider,
}) => {
  const known = rideOn(1);
  await rider.addSession(known.bytes);
  const untimedPoint = '<trkpt lat="47.2" lon="8.7"></trkpt></trkseg>';
  await openApp('history');
  await importFiles(page, {
    'known.pfs': known.bytes,
    'patchy.gpx': new TextDecoder().decode(gpxOn(2)).replace('</trkseg>', untimedPoint),
    'export.zip': zipSync({
      'activities/3.gpx.gz': gzipSync(gpxOn(3)),
      '4.pfs': rideOn(4).bytes,
      'photo.jpg': strToU8('x'),
    }),
    'same-as-3.gpx': gpxOn(3),
    'empty.fit': '',
    'cut.pfs': rideOn(5).bytes.subarray(0, 500),
    'notes.txt': 'Good day on the water',
    'route.gpx': '<gpx><trk><trkseg><trkpt lat="47" lon="8"/><trkpt lat="47.1" lon="8"/></trkseg></trk></gpx>',
  });

  const report = page.getByRole('dialog', { name: '3 sessions imported' });
  for (const line of [
    /Not imported4/,
    /empty\.fitThe file is empty/,
    /cut\.pfsThe file is damaged or cut off/,
    /notes\.txtThis is not a recording/,
    /route\.gpxThe track has no times/,
    /New3Sat,? 2 May.*patchy\.gpxPoints without a readable time.*3\.gpx\.gz.*4\.pfs/,
    /Already there2.*known\.pfs.*same-as-3\.gpx/,
  ]) {
    await expect(report).toContainText(line);
  }
  await expectAccessible(page);

  await report.getByRole('button', { name: /4\.pfs/ }).click();
  await expectAnalysed(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /Analyzed/ })).toHaveCount(4);
  expect(await sessionsOf(rider)).toHaveLength(4);
});

test('importing again gives one session, lengthens a recovered part, and restores a deleted one', async ({
  page,
  openApp,
  rider,
  server,
}) => {
  // Another rider holds the id, so that all of this also works under the id that the phone derives.
  const whole = ride({ durationS: 240 });
  const part = ride({ durationS: 60, sessionId: whole.id });
  await (await server.signIn()).upload(whole.bytes);
  await openApp('history');
  async function importAndReturn({ bytes }, totalTime: string) {
    await importFiles(page, { 'ride.pfs': bytes });
    await expect(page.getByRole('group', { name: 'Total time' })).toContainText(totalTime);
    await expectAnalysed(page);
    await page.getByRole('button', { name: 'Back' }).click();
  }

  await importAndReturn(part, '1:00');
  await importAndReturn(whole, '4:00');
  await importAndReturn(part, '4:00');
  await expect(page.getByText('You already have this session.')).toBeVisible();
  const sessions = await sessionsOf(rider);
  expect(sessions).toMatchObject([{ endedAt: whole.recording.endedAt }]);

  await rider.call(deleteSession, { params: { id: sessions[0].id } });
  await page.reload();
  await importAndReturn(whole, '4:00');
  expect(await sessionsOf(rider)).toMatchObject([{ id: sessions[0].id, status: 'analyzed' }]);
});

test('a long import shows its progress and can be cancelled, keeping what came in', async ({
  page,
  openApp,
  rider,
}) => {
  const [first, long] = [gpxOn(1), gzipSync(gpxOn(2, 3600))];
  const repeats = Array.from({ length: 400 }, (_, copy) => [`${copy}.gpx.gz`, long]);
  await openApp();
  await importFiles(page, {
    'export.zip': zipSync({ 'first.gpx': first, ...Object.fromEntries(repeats) }, { level: 0 }),
  });

  const progress = page.getByRole('dialog', { name: 'Importing' });
  await expect(progress.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await progress.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('dialog', { name: '2 sessions imported' })).toContainText('You cancelled the import.');
  await expect.poll(() => sessionsOf(rider)).toHaveLength(2);
});
