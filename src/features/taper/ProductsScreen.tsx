import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button, IconButton } from '@/components/Button';
import { Section } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow, RowGroup } from '@/components/ListRow';
import { Loaded } from '@/components/Loaded';
import { Body, Footer, Screen } from '@/components/Screen';
import { useLocale } from '@/core/i18n/useLocale';
import { listProducts } from '@/db/products';
import type { Product } from '@/model/product';
import { useAttempt } from '@/workflows/useAttempt';
import { useStored } from '@/workflows/useDatabase';

import { useProductEdit } from './useProductEdit';

export function ProductsScreen(): ReactElement {
  const { taper } = useLocale().t;
  const query = useStored(['products'], listProducts);
  return (
    <Screen title={taper.products} back="/settings">
      <Loaded query={query}>
        {(products) =>
          products.length > 0 ? (
            <ProductList products={products} />
          ) : (
            <EmptyState drawing="stump" title={taper.noProductsTitle} text={taper.noProductsText} />
          )
        }
      </Loaded>
      <Footer>
        <Button icon={Plus} label={taper.addProduct} onPress={() => router.push('/product-form')} />
      </Footer>
    </Screen>
  );
}

function ProductList({ products }: { products: Product[] }): ReactElement {
  const { t, format } = useLocale();
  const attempt = useAttempt();
  const edit = useProductEdit();
  const swap = (a: number, b: number): void =>
    attempt(() =>
      edit((list) =>
        list.map((product, index) =>
          index === a || index === b ? (list[a + b - index] ?? product) : product,
        ),
      ),
    );
  return (
    <Body>
      <Section title={t.taper.cuttingOrder} note={t.taper.cuttingOrderNote}>
        <RowGroup>
          {products.map(({ id, name, minSmallEndCm, lengthsM }, index) => (
            <ListRow
              key={id}
              title={name}
              detail={t.taper.productDetail(
                format.brief('diameter', minSmallEndCm),
                lengthsM.map((length) => format.brief('length', length)).join(' / '),
              )}
              onPress={() => router.push(`/product-form?id=${id}`)}
              actions={
                <>
                  <IconButton
                    icon={ArrowUp}
                    label={t.taper.moveUp(name)}
                    disabled={index === 0}
                    onPress={() => swap(index, index - 1)}
                  />
                  <IconButton
                    icon={ArrowDown}
                    label={t.taper.moveDown(name)}
                    disabled={index === products.length - 1}
                    onPress={() => swap(index, index + 1)}
                  />
                </>
              }
            />
          ))}
        </RowGroup>
      </Section>
    </Body>
  );
}
