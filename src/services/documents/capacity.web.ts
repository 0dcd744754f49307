import type { DocumentCapacity } from './types';

export const documentCapacity: DocumentCapacity = {
  device: 'desktop',
  workbookCells: 3_000_000,
  listRows: 20_000,
  photos: 300,
};
