import { createHash } from 'node:crypto';

import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';

import { authorizeInBrowser } from '@/services/backup/authorizeInBrowser';
import { deviceConnection } from '@/services/backup/deviceConnection';
import { vault } from '@/services/backup/vault';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path, { scheme }) => `${scheme}://${path}` }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const node = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (bytes) => node.randomFillSync(bytes),
    digestStringAsync: async (_, text) => node.createHash('sha256').update(text).digest('base64'),
  };
});

const SERVER = 'https://backup.stemtally.test';

function returnFromPage(changes = {}) {
  openAuthSessionAsync.mockImplementationOnce(async (address, back) => {
    const state = new URL(address).searchParams.get('state');
    return {
      type: 'success',
      url: `${back}?${new URLSearchParams({ code: 'c', state, ...changes })}`,
    };
  });
}

test('sign-in opens the server’s page with PKCE, in the app’s language', async () => {
  returnFromPage();
  const { code, codeVerifier } = await authorizeInBrowser(SERVER, 'pt');
  const { origin, pathname, searchParams } = new URL(openAuthSessionAsync.mock.lastCall[0]);
  expect([origin + pathname, code]).toEqual([`${SERVER}/oauth/authorize`, 'c']);
  expect(Object.fromEntries(searchParams)).toMatchObject({
    redirect_uri: 'stemtally://signed-in',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    ui_locales: 'pt',
  });
});

test('a closed page is no error, and a link from another sign-in is', async () => {
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
  expect(await authorizeInBrowser(SERVER, 'en')).toBeNull();
  returnFromPage({ state: 'another' });
  await expect(authorizeInBrowser(SERVER, 'en')).rejects.toThrow('state');
});

test('tokens go to the secure store, for this device only', async () => {
  await vault.write('tokens');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('stemtally.session', 'tokens', {
    keychainAccessible: 'this device',
  });
});

test('the connection is watched without calling anyone, and each change is told once', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  const heard = [];
  deviceConnection.onChange((online) => heard.push(online));
  const [tell] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of [null, true, false, false, true]) tell({ isConnected });
  expect(heard).toEqual([true, false, true]);
});
