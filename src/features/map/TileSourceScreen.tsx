import type { ReactElement } from 'react';

import { TextField } from '@/components/fields/TextField';
import { FormScreen } from '@/components/FormScreen';
import { Text } from '@/components/Text';
import { readTileAddress } from '@/core/geo/tiles';
import { useLocale } from '@/core/i18n/useLocale';
import { explainFailure } from '@/core/Refusal';
import { useServices } from '@/services/useServices';
import { useMapSource } from '@/stores/map';
import { confirm } from '@/stores/prompts';
import { textEntry } from '@/workflows/forms/entries';
import { useEntryForm } from '@/workflows/forms/useEntryForm';

export function TileSourceScreen(): ReactElement {
  const locale = useLocale();
  const { common, map } = locale.t;
  const words = map.source;
  const { tiles } = useServices();
  const stored = useMapSource();
  const form = useEntryForm({
    address: { start: () => stored.address, read: readTileAddress },
    attribution: textEntry(stored.attribution, { optional: true }),
  });

  const agree = (title: string, message: string, label: string): Promise<boolean> =>
    confirm({ title, message, label, kind: 'primary', dismissLabel: common.keepEditing });

  const answers = (address: string): Promise<boolean> =>
    tiles.check(address).then(
      () => true,
      (error: unknown) => agree(words.unchecked, explainFailure(error, locale), words.keepAnyway),
    );

  /** Tiles of two servers would make a patchwork, under one of their names. */
  async function dropOldTiles(): Promise<boolean> {
    const { files } = await tiles.usage();
    if (
      files > 0 &&
      !(await agree(words.changeTitle, map.cache.clearMessage(files), words.change))
    ) {
      return false;
    }
    await tiles.clear();
    return true;
  }

  async function submit(): Promise<boolean> {
    let saved = false;
    await form.submit(async ({ address, attribution }) => {
      saved =
        address === stored.address ||
        ((address === '' || (await answers(address))) && (await dropOldTiles()));
      if (saved) useMapSource.setState({ address, attribution: address && attribution });
    });
    return saved;
  }

  return (
    <FormScreen
      title={words.title}
      back="/settings"
      form={form}
      submitLabel={common.done}
      onSubmit={submit}
    >
      <Text tone="muted">{words.about}</Text>
      <TextField
        label={words.address}
        hint={words.addressHint}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('address')}
      />
      <TextField
        label={words.attribution}
        hint={words.attributionHint}
        {...form.field('attribution')}
      />
    </FormScreen>
  );
}
