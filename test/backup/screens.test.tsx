import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listBackupStates } from '@/db/backupState';
import { stopBackup } from '@/features/backup/backupRun';
import { BackupError } from '@/services/backup/BackupError';
import { useBackupMemory } from '@/stores/backup';

import { photographed } from '../../dev/samples/photographed';
import { backupDoubles } from '../support/doubles/backup';
import { fill, renderApp } from '../support/renderApp';

/** By its text, since asking all of Settings for roles is slow. A dialog comes last. */
const tap = async (label) => fireEvent.press((await screen.findAllByText(label)).at(-1));
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(async () => {
  await stopBackup();
  useBackupMemory.setState(useBackupMemory.getInitialState());
});

async function openSettings(services = backupDoubles()) {
  services.accounts.signedIn = services.accounts.next;
  const projects = [photographed('North block', 3).bundle];
  const { db } = await renderApp('/settings', { projects, services });
  return { ...services, syncState: async () => (await db.read(listBackupStates))[0].syncState };
}

async function backedUp() {
  const app = await openSettings();
  await tap('Backup now');
  await screen.findByText('Everything is backed up.');
  return app;
}

test('a slow backup shows progress, and one that met no server resumes by itself', async () => {
  const { backupApi, syncState } = await openSettings();
  Object.assign(backupApi, { delayMs: 1000, refusals: { putBundle: 'unreachable' } });
  await tap('Backup now');
  await pass(1500);
  expect(screen.getByText('Sending “North block”…')).toBeOnTheScreen();
  await pass(12_000);
  await screen.findByText(/^No connection to the server\. The backup will resume/);
  expect(await syncState()).toBe('local');

  backupApi.refusals = {};
  await pass(60_000);
  await screen.findByText('Everything is backed up.');
  expect(await syncState()).toBe('backedUp');
});

test('a backup that closing the app cut short resumes at the next start', async () => {
  const services = backupDoubles();
  useBackupMemory.setState({ accountId: services.accounts.next.id, unfinished: true });
  const { backupApi } = await openSettings(services);
  await screen.findByText('Everything is backed up.');
  expect(backupApi.calls).toEqual(['list', 'putBundle']);
});

test('a cancelled backup stays cancelled', async () => {
  const { backupApi } = await openSettings();
  backupApi.delayMs = 2000;
  await tap('Backup now');
  await tap('Cancel');
  await pass(130_000);
  expect(backupApi.calls).not.toContain('putBundle');
  expect(screen.queryByText(/No connection/)).toBeNull();
});

test('401 asks to sign in again, and the backup then carries on', async () => {
  const { backupApi, syncState } = await openSettings();
  backupApi.refusals.list = 'signedOut';
  await tap('Backup now');
  await screen.findByText('Your sign-in has expired. Sign in again.');
  backupApi.refusals = {};
  await tap('Sign in');
  await screen.findByText('Everything is backed up.');
  expect(await syncState()).toBe('backedUp');
});

test('409 shows the message and changes nothing', async () => {
  const { backupApi, syncState } = await openSettings();
  backupApi.refusals.putBundle = 'newerFormat';
  await tap('Backup now');
  await screen.findByText(/“North block” was not backed up\. This app writes a newer format/);
  await screen.findByText('No backup from this device yet');
  expect(await syncState()).toBe('local');
});

test('projects stay backed up across a sign-out, and are local for another account', async () => {
  const { accounts, syncState } = await backedUp();
  for (const [id, expected] of [
    [accounts.next.id, 'backedUp'],
    [randomUUID(), 'local'],
  ]) {
    await tap('Sign out');
    await screen.findByText('Sign out?');
    await tap('Sign out');
    accounts.next = { ...accounts.next, id };
    await tap('Sign in');
    await screen.findByText('Backup now');
    expect(await syncState()).toBe(expected);
    await waitFor(() => expect(screen.queryByText('Sign out?')).toBeNull());
  }
});

test('deleting the account needs a connection, and succeeds though its reply is lost', async () => {
  const { backupApi, connection, syncState } = await backedUp();
  await act(async () => connection.setOnline(false));
  await tap('Delete my account and cloud data');
  await tap('Delete account');
  await screen.findByText('No connection.');
  expect(await syncState()).toBe('backedUp');
  await tap('Close');

  await act(async () => connection.setOnline(true));
  backupApi.after = () => {
    backupApi.refusals.deleteAccount = 'accountDeleted';
    throw new BackupError('unreachable');
  };
  await tap('Delete my account and cloud data');
  await tap('Delete account');
  await screen.findByText('Account deleted');
  expect(await syncState()).toBe('local');
});

test('an app built for no server asks for one, and checks that it answers', async () => {
  await renderApp('/settings', { services: { defaultServerUrl: null } });
  await tap('Sign in');
  await fill('Server address', 'backup.stemtaly.test');
  await tap('Done');
  await screen.findByText('No Stemtally server answers this app at that address.');
  await fill('Server address', 'backup.stemtally.test');
  await tap('Done');
  expect(await screen.findByText('https://backup.stemtally.test')).toBeOnTheScreen();
});

test('the link that Android opens after sign-in leads back to where it began', async () => {
  await renderApp('/restore');
  await screen.findByText('You are not signed in');
  await act(async () => router.navigate('/signed-in?code=1&state=2'));
  await waitFor(() => expect(screen).toHavePathname('/restore'));
});
