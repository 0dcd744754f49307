import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { NumberField, TextField } from '@/components/fields/TextField';
import { FormScreen } from '@/components/FormScreen';
import { LoadedScreen } from '@/components/Loaded';
import { useLocale } from '@/core/i18n/useLocale';
import { listProducts } from '@/db/products';
import { LIMITS } from '@/model/limits';
import { MAX_LOG_LENGTHS, type Product } from '@/model/product';
import { numberEntry, textEntry, type Entry } from '@/workflows/forms/entries';
import { useEntryForm } from '@/workflows/forms/useEntryForm';
import { goBack } from '@/workflows/navigation';
import { useDatabase, useStored } from '@/workflows/useDatabase';
import { useDeletion } from '@/workflows/useDeletion';

import { useProductEdit } from './useProductEdit';

/** Adds a product, or with an id edits one. */
export function ProductFormScreen({ id }: { id?: string }): ReactElement {
  const query = useStored(['products'], listProducts, { once: true });
  return (
    <LoadedScreen query={query}>
      {(products) => <ProductForm product={products.find((one) => one.id === id)} />}
    </LoadedScreen>
  );
}

type ProductEntries = {
  name: Entry<string, string>;
  minSmallEndCm: Entry<string, number>;
  [length: `length${number}`]: Entry<string, number | null>;
};

function ProductForm({ product }: { product: Product | undefined }): ReactElement {
  const { t } = useLocale();
  const db = useDatabase();
  const edit = useProductEdit();
  const askToDelete = useDeletion();
  const [lengthCount, setLengthCount] = useState(product?.lengthsM.length ?? 1);
  const lengthKeys = Array.from({ length: lengthCount }, (_, index) => `length${index}` as const);
  const lengthEntries = lengthKeys.map((key, index) => {
    const rule = { quantity: 'length', range: LIMITS.logLengthM, optional: index > 0 } as const;
    return [key, numberEntry(product?.lengthsM[index] ?? null, rule)] as const;
  });
  const form = useEntryForm<ProductEntries>({
    name: textEntry(product?.name ?? ''),
    minSmallEndCm: numberEntry(product?.minSmallEndCm ?? null, {
      quantity: 'diameter',
      range: LIMITS.minSmallEndCm,
    }),
    ...Object.fromEntries(lengthEntries),
  });

  const save = (): Promise<boolean> =>
    form.submit(({ name, minSmallEndCm, ...lengths }) => {
      const lengthsM = [...new Set(lengthKeys.flatMap((key) => lengths[key] ?? []))].sort(
        (a, b) => b - a,
      );
      const saved = { id: product?.id ?? db.newId(), name, minSmallEndCm, lengthsM };
      return edit((list) => {
        if (product) return list.map((one) => (one.id === saved.id ? saved : one));
        // Below a product that takes thinner logs, it would never get one.
        const thinner = list.findIndex((one) => one.minSmallEndCm < minSmallEndCm);
        return thinner < 0
          ? [...list, saved]
          : [...list.slice(0, thinner), saved, ...list.slice(thinner)];
      });
    });
  const remove = ({ id, name }: Product, release: () => void): void =>
    askToDelete({
      title: t.common.deleteNamed(name),
      message: t.taper.deleteProductMessage,
      remove: () => edit((list) => list.filter((one) => one.id !== id)),
      done: t.taper.productDeleted,
      after() {
        release();
        goBack('/products');
      },
    });

  return (
    <FormScreen
      title={product ? t.common.editNamed(product.name) : t.taper.addProduct}
      back="/products"
      form={form}
      submitLabel={t.common.done}
      onSubmit={save}
      deletion={
        product && { label: t.taper.deleteProduct, onPress: (release) => remove(product, release) }
      }
    >
      <TextField label={t.terms.name} {...form.field('name')} />
      <NumberField label={t.taper.minSmallEnd} {...form.field('minSmallEndCm')} />
      {lengthKeys.map((key, index) => (
        <NumberField
          key={key}
          label={t.taper.length(index + 1)}
          hint={index > 0 ? t.taper.lengthHint : undefined}
          {...form.field(key)}
        />
      ))}
      {lengthCount < MAX_LOG_LENGTHS && (
        <Button
          kind="secondary"
          icon={Plus}
          label={t.taper.addLength}
          onPress={() => setLengthCount(lengthCount + 1)}
        />
      )}
    </FormScreen>
  );
}
