export const photos = {
  title: 'Photos',
  photo: 'Photo',
  take: 'Take photo',
  noPosition: 'No position',
  noFix: 'No GPS fix',
  rough: 'Poor accuracy',
  borrowed: {
    plot: 'Plot’s position',
    tree: 'Tree’s position',
    point: 'Point’s position',
  },
  denied: 'Photos need access to the camera.',
  grantAccess: 'Grant access',
  allowInBrowser:
    'The browser blocks the camera for this site. Allow it under the icon beside the address, then try again.',
  noCamera: 'No camera was found, or another app is using it.',
  missingTitle: 'The picture is not on this device',
  missingText:
    'Back up or export the project on the device that took it, then restore or import it here.',
  delete: 'Delete photo',
  deleteTitle: 'Delete this photo?',
  deleteMessage: (name: string, time: string) => `${name}, ${time}. This cannot be undone.`,
  deleted: 'Photo deleted',
};
