import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Product } from '../../utils/device/productLookup';
import { Thumbnail } from '../photos/Thumbnail';
import { IconButton } from '../ui/Button';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';
import { ProductCredit } from './ProductCredit';

type ProductCardProps = { product: Product; onEditName?: () => void };

/** What the product look-up found. */
export function ProductCard({ product: { name, brand, imageUrl }, onEditName }: ProductCardProps): ReactElement {
  return (
    <View>
      <Group>
        <Row
          leading={<Thumbnail source={imageUrl ? { url: imageUrl } : null} label="Product picture" icon="package" />}
          title={name ?? brand ?? 'Product with no name'}
          subtitle={(name && brand) ?? undefined}
          numberOfLines={3}
          trailing={onEditName && <IconButton icon="edit-2" label="Edit the name" onPress={onEditName} />}
        />
      </Group>
      <ProductCredit />
    </View>
  );
}
