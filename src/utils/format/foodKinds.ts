/** What decides a dish comes before what goes into it, so "chicken soup" is a meal and "apple juice" a drink. */
const WORDS = {
  meal: 'soup|stew|chili|pasta|noodle|ravioli|tortellini|lasagna|rice|pizza|curry|burrito|meal|sushi|hummus|dip|salsa',
  salad: 'salad|slaw|coleslaw|lettuce|romaine|spinach|kale|arugula|greens|spring mix',
  cake: 'cake|cheesecake|cupcake|pie|muffin|cookie|brownie|donut|doughnut|pastry|danish|dessert|pudding',
  yogurt: 'yogh?urt|skyr|kefir|sour cream|cottage cheese',
  bread: 'bread|loaf|sourdough|baguette|bagel|bun|roll|croissant|ciabatta|brioche|tortilla|pita|sandwich',
  drink: 'juice|smoothie|lemonade|cider|kombucha|tea|coffee|water|soda|cola',
  cheese: 'cheese|cheddar|mozzarella|parmesan|brie|feta|gouda|ricotta|butter',
  milk: 'milk|buttermilk|cream|creamer|half (?:and|&) half',
  egg: 'egg',
  fish: 'fish|salmon|tuna|cod|tilapia|trout|shrimp|crab|seafood',
  chicken: 'chicken|turkey|drumstick|wing',
  meat: 'meat|beef|steak|pork|lamb|ham|bacon|sausage|salami|burger|rib|chuck|sirloin',
  fruit: 'fruit|apple|banana|\\w*berr(?:y|ie)|grape|orange|peach|pear|melon|mango|pineapple|avocado',
  vegetable: 'vegetable|veggie|carrot|broccoli|pepper|tomato|potato|onion|cucumber|mushroom|celery|corn|bean',
} as const;

export type FoodKind = keyof typeof WORDS | 'groceries';

const PATTERNS = Object.entries(WORDS).map(
  ([kind, words]) => [kind as FoodKind, new RegExp(`\\b(?:${words})(?:e?s)?\\b`, 'i')] as const,
);

/** Chooses the drawing for a product that has no picture. Nothing else depends on the guess. */
export function foodKindOf(productName: string): FoodKind {
  return PATTERNS.find(([, pattern]) => pattern.test(productName))?.[0] ?? 'groceries';
}
