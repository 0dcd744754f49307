import { counted } from '../../counted';

const n = counted.en;

export const backup = {
  title: 'Backup',
  invitation:
    'Sign in to keep a copy of your projects and photos on the server, and to restore them on any device.',
  signIn: 'Sign in',
  popupTitle: 'Code accepted',
  popupText: 'You can close this window and go back to Stemtally.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Your projects stay on this device and your backups on the server. Signing in again takes a connection and a new code.',
  now: 'Backup now',
  last: (time: string) => `Last backup: ${time}`,
  never: 'No backup from this device yet',
  allSent: 'Everything is backed up.',
  nothingToSend: 'There are no projects on this device.',
  projectsToSend: (count: number) => `${n(count, 'project', 'projects')} to back up`,
  states: {
    local: 'Not backed up',
    dirty: 'Changed since backup',
    backedUp: 'Backed up',
  },
  photosToSend: (count: number) => `${n(count, 'photo', 'photos')} not backed up`,
  steps: {
    connecting: 'Contacting the server…',
    project: (name: string) => `Sending “${name}”…`,
    photo: (number: number, total: number) => `Sending photo ${number} of ${total}…`,
  },
  finished: 'Backup finished',
  needsAttention: 'The backup needs your attention in Settings',
  willResume: (cause: string) => `${cause} The backup will resume by itself while the app is open.`,
  projectRefused: (name: string, cause: string) => `“${name}” was not backed up. ${cause}`,
  photosFailed: (count: number) =>
    `${n(count, 'photo', 'photos')} could not be sent. The next backup will try again.`,
  conflict: {
    explanation: (time: string, trees: string) =>
      `That version (${time}, ${trees}) may hold work from another device. Restore it as a copy to compare the two. Backing up on top makes yours the latest and keeps that one on the server for good. Nothing is merged.`,
    copy: 'Restore it as a copy',
    onTop: 'Back up on top of it',
  },
  restore: 'Restore',
  restoring: {
    signIn: 'You are not signed in',
    emptyTitle: 'No backups yet',
    emptyText: 'On the device that has the projects, sign in with this address and tap Backup now.',
    choose: 'Choose the version to bring to this device.',
    latest: 'Latest',
    passedOver: 'Passed over',
    photos: (count: number) => n(count, 'photo', 'photos'),
    earlier: (count: number) => `Show ${n(count, 'earlier version', 'earlier versions')}`,
    usage: (used: string, quota: string) => `${used} MB of ${quota} MB used on the server`,
    replaceTitle: (name: string) => `Replace “${name}” on this device?`,
    onDevice: (trees: string, time: string) => `On this device: ${trees}, edited ${time}`,
    inBackup: (trees: string, time: string) => `In the backup: ${trees}, sent ${time}`,
    nothingUnsent: 'The project has not changed here since its last backup.',
    losesWork: 'This device has work that is not backed up. Replacing loses it for good.',
    downloading: (name: string) => `Downloading “${name}”…`,
    done: 'Project restored',
    withoutPictures: (count: number) =>
      `${n(count, 'photo', 'photos')} never reached the server. Everything else is here.`,
  },
  server: 'Backup server',
  noServer: 'Not set',
  address: {
    label: 'Server address',
    hint: 'Whoever runs Stemtally’s server for your organisation can tell you this.',
    signsOut: 'Changing the server signs you out. Your backups stay on the old one.',
    reset: 'Use the default server',
    malformed: 'Enter an address like backup.example.org.',
    insecure: 'Use an https:// address, so that nobody on the way can read your data.',
    silent: 'No Stemtally server answers this app at that address.',
  },
  deletion: {
    row: 'Delete my account and cloud data',
    working: 'Deleting the account…',
    title: 'Delete your account?',
    message: (email: string) =>
      `The account ${email} and all its backups and photos are deleted from the server, for everyone who shares it. This cannot be undone.`,
    confirm: 'Delete account',
    wipe: 'Also wipe this device’s projects',
    wipeHint: 'Left unticked, they stay here.',
    wipeTitle: 'Wipe this device too?',
    wipeMessage: (count: number, trees: string) =>
      `This deletes ${n(count, 'project', 'projects')} with ${trees}, all photos, your own species and saved maps. No backup will be left to restore.`,
    confirmWipe: 'Delete everything',
    done: {
      account: 'Account deleted',
      everything: 'Account and projects deleted',
    },
  },
  errors: {
    offline: 'No connection.',
    unreachable: 'No connection to the server.',
    signedOut: 'Your sign-in has expired. Sign in again.',
    accountDeleted:
      'This account and its backups have been deleted. The projects on this device are untouched.',
    notFound: 'That backup is no longer on the server.',
    newerFormat:
      'This app writes a newer format than the server reads. Ask whoever runs the server to update it.',
    conflict: 'The server has a version that this one is not based on.',
    tooLarge: 'It is larger than the server accepts. Export a project file to keep a copy.',
    tooMany: 'The server is busy.',
    fault: 'The server had a problem.',
    quota: 'Your account’s space on the server is full. Ask whoever runs the server for more.',
    invalid: (detail: string) => `The server did not accept it (${detail}).`,
    popupBlocked:
      'The browser blocked the sign-in window. Allow pop-ups for this site and try again.',
  },
};
