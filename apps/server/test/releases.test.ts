import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { test } from 'node:test';
import { listMessages, postMessage } from '@pumpfoil/core/api/chat';
import { listFeedback } from '@pumpfoil/core/api/feedback';
import { listFoils } from '@pumpfoil/core/api/foils';
import { getRules, listBlocked, listReports, unblockRider } from '@pumpfoil/core/api/moderation';
import { listRecords } from '@pumpfoil/core/api/records';
import { getSession, listSessions } from '@pumpfoil/core/api/sessions';
import { getLeaderboard, listSpotSessions } from '@pumpfoil/core/api/sharing';
import { getSpot } from '@pumpfoil/core/api/spots';
import { decodeSessionFile } from '@pumpfoil/core/recording/session-file';
import { sql } from 'drizzle-orm';
import manifest from '../../../package.json' with { type: 'json' };
import { excerptOf, listReleases, SESSION_IDS, unpackDataFolder } from '../../../test/releases/releases.ts';
import { createEmbeddedDatabase, runSql } from './database.ts';
import { startTestServer } from './server.ts';

// The values are those that test/releases/fill-server.ts entered. Figures that a better analysis may change are left open.

const COLUMNS_AND_INDEXES = `
  select concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default) as line
  from information_schema.columns where table_schema = 'public'
  union select indexdef from pg_indexes where schemaname = 'public' order by line`;

const assertHas = assert.partialDeepStrictEqual;
const idsOf = ({ items }) => items.map(({ id }) => id);

test('this release has its fixtures; if not, run `node test/releases/write-fixtures.ts`', () => {
  assert.ok(listReleases().some(({ version }) => version === manifest.version));
});

for (const release of listReleases()) {
  test(`the session files of ${release.version} read as they were recorded`, () => {
    const recorded = JSON.parse(readFileSync(release.recorded, 'utf8'));
    for (const name of Object.keys(SESSION_IDS)) {
      assert.deepEqual(excerptOf(decodeSessionFile(release.readSessionFile(name))), recorded[name]);
    }
  });

  test(`the data folder of ${release.version}`, async (t) => {
    const dataDir = await unpackDataFolder(release);
    const server = await startTestServer({ env: { PUMPFOIL_DATA: dataDir, DATABASE_URL: '' } });
    t.after(() => server.stop().finally(() => rm(dataDir, { recursive: true })));
    const [rider, other] = [await server.signIn('first'), await server.signIn('second')];
    const session = (name) => rider.call(getSession, { params: { id: SESSION_IDS[name] } });

    await t.test('migrates to the tables of a new one', async () => {
      const fresh = await createEmbeddedDatabase();
      t.after(fresh.remove);
      const { rows } = await server.db.execute(sql.raw(COLUMNS_AND_INDEXES));
      assert.deepEqual(rows, await runSql(fresh, COLUMNS_AND_INDEXES));
    });

    await t.test('keeps profiles, foils and feedback', async () => {
      assertHas(rider.user, { displayName: 'Rider A', units: 'kn', riderWeightKg: 72.5, badgeLevel: 2 });
      assertHas(other.user, { displayName: 'Rider B', units: 'kmh', riderWeightKg: null, badgeLevel: 0 });
      assertHas((await rider.call(listFoils)).items, [
        { name: 'Flügel 1850', wingAreaCm2: 1850, spanMm: 1320, mastCm: 78, shared: true },
      ]);
      assertHas((await server.staff.call(listFeedback)).items, [
        { text: 'Please show the wind, too.', userId: rider.user.id },
      ]);
    });

    await t.test('keeps every recording to the byte, and a deleted session deleted', async () => {
      const kept = ['waiting', 'overruled', 'shared'];
      assert.deepEqual(
        idsOf(await rider.call(listSessions)),
        kept.map((name) => SESSION_IDS[name]),
      );
      for (const name of kept) {
        const file = await rider.fetch(`/sessions/${SESSION_IDS[name]}/file`);
        assert.deepEqual(Buffer.from(await file.arrayBuffer()), release.readSessionFile(name));
      }
      await assert.rejects(rider.upload(release.readSessionFile('deleted')), { code: 'session_deleted' });
    });

    await t.test("keeps each session's note, foil, spot, verdicts and results", async () => {
      const shared = await session('shared');
      assertHas(shared, {
        status: 'analyzed',
        startedAt: '2026-06-01T09:00:00.000Z',
        endedAt: '2026-06-01T09:01:00.000Z',
        timeZone: 'Europe/Zurich',
        note: 'Glassy at 7° 🌊\nNew shim.',
        foilId: idsOf(await rider.call(listFoils))[0],
        spotName: 'Mythenquai, Zürich',
        shared: true,
      });
      assert.ok(shared.analysis.pumpCount > 0 && shared.analysis.powerW > 0 && shared.track);

      const overruled = await session('overruled');
      assert.deepEqual(overruled.overrides, [{ startT: 0, endT: 60_000, verdict: 'exclude' }]);
      assertHas(overruled, { shared: false, analysis: { runCount: 0 } });
    });

    await t.test('analyses the session that was waiting, and counts records from old and new results', async () => {
      const waiting = await rider.analysed(SESSION_IDS.waiting);
      assert.equal(waiting.status, 'analyzed');
      const distancesM = [waiting, await session('shared')].map(({ stats }) => stats.foilDistM);
      assertHas((await rider.call(listRecords)).items, [{ metric: 'foilDist', value: Math.max(...distancesM) }]);
    });

    await t.test('keeps the community: spot, shares, messages, report and block', async () => {
      const params = { id: (await session('shared')).spotId };
      assertHas(await other.call(getSpot, { params }), { name: 'Mythenquai, Zürich', lat: 47.3535, lon: 8.5378 });
      assert.ok((await rider.call(getRules)).acceptedAt);
      assertHas((await server.staff.call(listReports)).items, [
        { reporterId: rider.user.id, reason: 'false', content: { kind: 'session', id: SESSION_IDS.others } },
      ]);
      assert.deepEqual(idsOf(await rider.call(listBlocked)), [other.user.id]);
      assert.deepEqual(idsOf(await rider.call(listSpotSessions, { params })), [SESSION_IDS.shared]);

      await rider.call(unblockRider, { params: { id: other.user.id } });
      assert.deepEqual(idsOf(await rider.call(listSpotSessions, { params })), [SESSION_IDS.others, SESSION_IDS.shared]);
      const { items } = await rider.call(getLeaderboard, { params });
      assert.deepEqual(items.map((standing) => standing.rider.displayName).sort(), ['Rider A', 'Rider B']);
      const said = async () =>
        (await rider.call(listMessages, { params })).items.map(({ text, author }) => [author.displayName, text]);
      const messages = [
        ['Rider B', 'À 7 h, oui 👍'],
        ['Rider A', 'Anyone on the dock tomorrow?'],
      ];
      assert.deepEqual(await said(), messages);
      await rider.call(postMessage, { params, body: { text: 'See you there.' } });
      assert.deepEqual(await said(), [['Rider A', 'See you there.'], ...messages]);
    });
  });
}
