import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_CONFIG } from '@pumpfoil/core/api/config';
import { connectApple } from './auth/apple.ts';
import { mapStyles } from './config/map-styles.ts';
import { readSecret } from './secrets.ts';
import { readSettings } from './settings.ts';

test('by default the server listens on loopback, trusts no proxy and has no secret', () => {
  const settings = readSettings({}, { PUMPFOIL_HOST: ' ' });
  assert.deepEqual([settings.host, settings.trustProxy, settings.tokenSecret], ['127.0.0.1', [], undefined]);
  assert.equal(mapStyles(settings).mapStyleUrlDark, DEFAULT_CONFIG.mapStyleUrlDark);
});

test('options go before variables, and values are read as people type them', () => {
  const env = {
    PUMPFOIL_PORT: '1',
    PUMPFOIL_MAP_STYLE_URL: ' OFF ',
    PUMPFOIL_COMMUNITY_ENABLED: 'No',
    PUMPFOIL_TRUST_PROXY: '10.0.0.0/8 , ::1',
  };
  const settings = readSettings({ port: '0' }, env);
  assert.deepEqual([settings.port, settings.communityEnabled, settings.trustProxy], [0, false, ['10.0.0.0/8', '::1']]);
  assert.deepEqual(mapStyles(settings), { mapStyleUrl: null, mapStyleUrlDark: null });
});

test('one message names every bad setting, and repeats no secret', () => {
  const env = {
    DATABASE_URL: 'mysql://user:hush@localhost',
    PUMPFOIL_TOKEN_SECRET: 'hush',
    PUMPFOIL_PUBLIC_URL: 'example.org',
    PUMPFOIL_TRUST_PROXY: 'true',
    PUMPFOIL_THRESHOLDS: '{"foilStartKph": 9}',
    PUMPFOIL_FOIL_LIMITS: '{"spanMm": {"min": 900, "max": 300}}',
  };
  assert.throws(
    () => readSettings({ port: 'eighty' }, env),
    ({ message }) =>
      ['--port', ...Object.keys(env)].every((name) => message.includes(name)) && !message.includes('hush'),
  );
});

test('settings that need others name them', async () => {
  const withPostgres = readSettings({}, { DATABASE_URL: 'postgres://localhost/pumpfoil' });
  assert.throws(() => readSecret(withPostgres, 'tokenSecret'), /PUMPFOIL_TOKEN_SECRET must be set/);
  await assert.rejects(
    connectApple(readSettings({}, { PUMPFOIL_APPLE_CLIENT_ID: 'app' })),
    /PUMPFOIL_APPLE_TEAM_ID must be set/,
  );
});
