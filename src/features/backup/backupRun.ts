import { create } from 'zustand';

import type { BackupVersion } from '@/model/api';
import { failedWith, isPassing } from '@/services/backup/BackupError';
import { useBackupMemory } from '@/stores/backup';
import { backUp, type BackupOutcome, type BackupProgress } from '@/workflows/backup/backUp';

import { withAccount, type Server } from './useServer';

interface BackupRun extends BackupOutcome {
  /** Null while no backup runs. */
  running: { controller: AbortController; ended: Promise<unknown> } | null;
  progress: BackupProgress | null;
  /** What stopped the last backup short of its end. */
  failure: unknown;
}

const IDLE: BackupRun = {
  running: null,
  progress: null,
  failure: null,
  sentProjects: 0,
  refused: [],
  failedPhotos: 0,
};

/** The one backup at a time, which runs on whichever screen is showing, and how the last one ended. */
export const useBackupRun = create<BackupRun>(() => IDLE);

/** `waiting`: it will be tried again. `troubled`: it needs the user, and Settings says why. */
type Ending = 'complete' | 'waiting' | 'troubled' | 'stopped';

async function run(server: Server, over: BackupVersion | undefined): Promise<Ending> {
  try {
    const outcome = await withAccount(server, () => {
      useBackupMemory.setState({ unfinished: true });
      return backUp(server, {
        over,
        onProgress: (progress) => useBackupRun.setState({ progress }),
      });
    });
    const allSent = outcome.refused.length === 0;
    if (allSent || outcome.sentProjects > 0) {
      useBackupMemory.setState({ lastBackupAt: new Date().toISOString() });
    }
    useBackupMemory.setState({ unfinished: false });
    useBackupRun.setState({ ...IDLE, ...outcome });
    return allSent && outcome.failedPhotos === 0 ? 'complete' : 'troubled';
  } catch (failure) {
    const stopped = server.signal?.aborted;
    const resumable = isPassing(failure) || failedWith(failure, 'signedOut');
    if (!resumable) useBackupMemory.setState({ unfinished: false });
    useBackupRun.setState({ ...IDLE, failure: stopped ? null : failure });
    if (stopped) return 'stopped';
    return isPassing(failure) ? 'waiting' : 'troubled';
  }
}

/** Resolves to how the backup ended, or at once to null if one is running already. */
export function startBackup(server: Server, over?: BackupVersion): Promise<Ending | null> {
  if (useBackupRun.getState().running) return Promise.resolve(null);
  const controller = new AbortController();
  const ended = run({ ...server, signal: controller.signal }, over);
  useBackupRun.setState({ ...IDLE, running: { controller, ended } });
  return ended;
}

/** Stops a backup that is running or waiting to resume. What it has sent stays sent. */
export async function stopBackup(): Promise<void> {
  const { running } = useBackupRun.getState();
  running?.controller.abort();
  await running?.ended;
  useBackupMemory.setState({ unfinished: false });
  useBackupRun.setState(IDLE);
}

/** For a project that has since been replaced. */
export const forgetRefusal = (projectId: string): void =>
  useBackupRun.setState(({ refused }) => ({
    refused: refused.filter((one) => one.projectId !== projectId),
  }));
