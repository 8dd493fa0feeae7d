const OPEN_FOOD_FACTS_IMAGE = /^https:\/\/([a-z0-9-]+\.)*openfoodfacts\.(org|net)\/[\w./%-]{1,400}$/i;

/** Any other address would let a shopper make a reviewer's device call a server of their choice. */
export function trustedImageUrl(url: string | null | undefined): string | null {
  return url && OPEN_FOOD_FACTS_IMAGE.test(url) ? url : null;
}
