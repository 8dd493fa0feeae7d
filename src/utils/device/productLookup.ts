import axios from 'axios';
import { z } from 'zod';
import appConfig from '../../../app.json';
import { LIMITS } from '../domain/limits';
import { formatBarcode, type Gtin } from '../domain/products/barcode';
import { trustedImageUrl } from '../domain/products/productImage';
import { tidyLine } from '../domain/typedText';
import { APP_CONTACT, PRODUCT_API_URL } from './settings';

export type Product = { name: string | null; brand: string | null; imageUrl: string | null };

/** `unknown`: Open Food Facts has no such product. `unavailable`: it gave no usable answer. */
export type Lookup = Product | 'unknown' | 'unavailable';

const TIMEOUT_MS = 5_000;
const FIELDS = 'product_name,brands,image_front_url';
const IDENTITY = { 'User-Agent': `FoodWasteRewards/${appConfig.expo.version} (${APP_CONTACT})` };
// A browser will not let a page set that header, so Open Food Facts takes it as a parameter too.
const IS_BROWSER = process.env.EXPO_OS === 'web';

// Anyone can edit a product, so one odd field must not cost the others.
const looseText = z.string().catch('');
const foundSchema = z.object({
  status: z.literal(1),
  product: z.object({ product_name: looseText, brands: looseText, image_front_url: looseText }),
});

function asName(text: string): string | null {
  return tidyLine(text.trim().slice(0, LIMITS.nameLength)) || null;
}

/** Never rejects: without a product, the shopper types the name. */
export async function lookUpProduct(gtin: Gtin): Promise<Lookup> {
  try {
    const reply = await axios.get(`${PRODUCT_API_URL}/api/v2/product/${formatBarcode(gtin)}.json?fields=${FIELDS}`, {
      timeout: TIMEOUT_MS,
      validateStatus: (status) => status === 200 || status === 404,
      ...(IS_BROWSER ? { params: IDENTITY } : { headers: IDENTITY }),
    });
    if (reply.data.status === 0) return 'unknown';
    const { product } = foundSchema.parse(reply.data);
    return {
      name: asName(product.product_name),
      brand: product.brands.split(',').map(asName).find(Boolean) ?? null,
      imageUrl: trustedImageUrl(product.image_front_url),
    };
  } catch {
    return 'unavailable';
  }
}
