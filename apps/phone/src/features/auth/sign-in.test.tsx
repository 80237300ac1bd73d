import { hash } from 'node:crypto';
import { DEFAULT_CONFIG } from '@pumpfoil/core/api/config';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import * as Apple from 'expo-apple-authentication';
import { App } from '../../app/app';
import { newRider } from '../../testing/render';
import { auth } from './auth';

jest.mock('expo-apple-authentication', () => {
  const { Button } = require('react-native');
  return {
    ...jest.requireActual('expo-apple-authentication'),
    AppleAuthenticationButton: ({ onPress }) => <Button title="Sign in with Apple" onPress={onPress} />,
    signInAsync: jest.fn(),
  };
});
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  randomUUID: () => require('node:crypto').randomUUID(),
  digestStringAsync: async (algorithm, text) => require('node:crypto').hash(algorithm, text),
}));

const credential = { user: 'apple-user', identityToken: 'identity', authorizationCode: 'code', fullName: null };
const signIns = [];
let serverIsUp = true;

beforeEach(() => {
  serverIsUp = true;
  const user = newRider();
  const answers = {
    '/auth/apple': { token: 'ours', user },
    '/me': user,
    '/config': DEFAULT_CONFIG,
    '/sessions': { items: [], nextCursor: null },
  };
  globalThis.fetch = async (url, { body }) => {
    if (!serverIsUp) throw new TypeError('Network request failed');
    const { pathname } = new URL(url);
    if (pathname === '/auth/apple') signIns.push(JSON.parse(body));
    return { status: 200, headers: new Map(), text: async () => JSON.stringify(answers[pathname] ?? {}) };
  };
});

afterEach(() => act(() => auth.current()?.signOut()));

const pressApple = async () => userEvent.press(await screen.findByRole('button', { name: 'Sign in with Apple' }));

test('acceptance 1: the first sign-in with Apple leads to Home and its hint', async () => {
  Apple.signInAsync.mockResolvedValueOnce(credential);
  await render(<App />);
  await pressApple();

  expect(await screen.findByText('Record your first session on the watch.')).toBeVisible();
  expect(signIns.at(-1)).toMatchObject({ identityToken: 'identity', authorizationCode: 'code' });
  expect(Apple.signInAsync.mock.lastCall[0].nonce).toBe(hash('sha256', signIns.at(-1).nonce));
});

test('cancelling stays on Sign-in, and the name that Apple gives once survives a failed try', async () => {
  await render(<App />);
  Apple.signInAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));
  await pressApple();
  await screen.findByRole('button', { name: 'Sign in with Apple' });
  expect(screen.queryByText('Sign-in unavailable, try again')).toBeNull();

  serverIsUp = false;
  Apple.signInAsync.mockResolvedValueOnce({ ...credential, fullName: { givenName: 'Rider', familyName: 'A' } });
  await pressApple();
  await screen.findByText('Sign-in unavailable, try again');

  serverIsUp = true;
  Apple.signInAsync.mockResolvedValueOnce(credential);
  await pressApple();
  await screen.findByText('Record your first session on the watch.');
  expect(signIns.at(-1).name).toBe('Rider A');
});
