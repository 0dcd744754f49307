import type { Paper } from '@/services/documents/paper';

import { rememberedStore } from './rememberedStore';

/** What is left out is remembered, so that a unit or a photo added later is in the next export. */
interface ExportOptions {
  /** By project id. A project with no entry exports all its units. */
  leftOutUnits: Partial<Record<string, string[]>>;
  leftOutSheets: string[];
  leftOutSections: string[];
  workbookKind: 'full' | 'audit';
  /** Null: the usual size of the user's region. */
  paper: Paper | null;
}

export const useExportOptions = rememberedStore<ExportOptions>('exportOptions', {
  leftOutUnits: {},
  leftOutSheets: [],
  leftOutSections: ['trees'],
  workbookKind: 'full',
  paper: null,
});

export const setExportOptions = useExportOptions.setState;

export const leaveOutUnits = (projectId: string, unitIds: string[] | undefined): void =>
  setExportOptions(({ leftOutUnits }) => ({
    leftOutUnits: { ...leftOutUnits, [projectId]: unitIds },
  }));
