import type { DocumentCapacity } from './types';

export const documentCapacity: DocumentCapacity = {
  device: 'phone',
  workbookCells: 500_000,
  listRows: 5000,
  photos: 60,
};
