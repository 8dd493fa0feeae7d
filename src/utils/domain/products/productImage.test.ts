import { expect, test } from 'vitest';
import { trustedImageUrl } from './productImage';

test.each([
  'https://images.openfoodfacts.org/images/products/301/762/042/2003/front_en.1.400.jpg',
  'https://static.openfoodfacts.net/images/products/1/front.jpg',
])('%s is kept', (url) => {
  expect(trustedImageUrl(url)).toBe(url);
});

test.each([
  'http://images.openfoodfacts.org/a.jpg',
  'https://images.openfoodfacts.org.example.com/a.jpg',
  'https://notopenfoodfacts.org/a.jpg',
  'https://images.openfoodfacts.org@example.com/a.jpg',
  'https://example.com/images.openfoodfacts.org/a.jpg',
  'javascript:alert(1)',
  '',
])('%j is dropped', (url) => {
  expect(trustedImageUrl(url)).toBeNull();
});
