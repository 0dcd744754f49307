import type { Locale } from '@/core/i18n/locale';
import type { Species } from '@/model/species';
import type { Outbox } from '@/services/documents/types';
import { datedFileName, sendFile } from '@/workflows/outgoingFiles';
import { decimalsFormat, WORKBOOK_TYPE, type TableSheet } from '@/workflows/workbook/sheet';

function speciesSheet(species: readonly Species[], { t, format }: Locale): TableSheet {
  const words = t.importing;
  const density = format.unit('density');
  const { species: name, commonName, family, speciesCode } = words.roles;
  return {
    name: words.species,
    columns: [
      ...[name, commonName, family, speciesCode].map((header) => ({ header })),
      { header: `${t.terms.density} (${density.symbol})`, format: decimalsFormat(density.digits) },
      ...[t.terms.bef, t.terms.formFactor, 'B1', 'B2', 'B3'].map((header) => ({ header })),
    ],
    rows: species.map((one) => [
      ...[one.scientific, one.common, one.family, one.code].map((text) => text || null),
      format.toDisplay('density', one.densityTm3),
      ...[one.bef, one.formFactor, one.taperB1, one.taperB2, one.taperB3].map(
        (value) => value ?? words.notSet,
      ),
    ]),
  };
}

/** Hands the user a workbook of these species, which imports again as they are. */
export async function exportSpecies(
  outbox: Outbox,
  species: readonly Species[],
  locale: Locale,
): Promise<void> {
  const { writeWorkbook } = await import('@/workflows/workbook/writeWorkbook');
  const title = locale.t.importing.speciesTitle;
  const file = { name: datedFileName(title, 'xlsx', new Date()), mimeType: WORKBOOK_TYPE };
  await sendFile(outbox, file, (append) =>
    writeWorkbook([speciesSheet(species, locale)], { title, append }),
  );
}
