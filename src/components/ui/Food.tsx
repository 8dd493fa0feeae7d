import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { FoodKind } from '../../utils/format/foodKinds';

const DRAWINGS: Record<FoodKind, number> = {
  bread: require('../../../assets/food/bread.svg'),
  cake: require('../../../assets/food/cake.svg'),
  cheese: require('../../../assets/food/cheese.svg'),
  chicken: require('../../../assets/food/chicken.svg'),
  drink: require('../../../assets/food/drink.svg'),
  egg: require('../../../assets/food/egg.svg'),
  fish: require('../../../assets/food/fish.svg'),
  fruit: require('../../../assets/food/fruit.svg'),
  groceries: require('../../../assets/food/groceries.svg'),
  meal: require('../../../assets/food/meal.svg'),
  meat: require('../../../assets/food/meat.svg'),
  milk: require('../../../assets/food/milk.svg'),
  salad: require('../../../assets/food/salad.svg'),
  vegetable: require('../../../assets/food/vegetable.svg'),
  yogurt: require('../../../assets/food/yogurt.svg'),
};

type FoodProps = { kind: FoodKind; size: number; style?: StyleProp<ViewStyle> };

/** A drawing, which is decoration and so is hidden from screen readers. */
export function Food({ kind, size, style }: FoodProps): ReactElement {
  return (
    <View aria-hidden style={style}>
      <Image
        accessibilityLabel=""
        source={DRAWINGS[kind]}
        loading="eager"
        draggable={false}
        style={{ width: size, height: size }}
      />
    </View>
  );
}

type FoodSpreadProps = { kinds: readonly FoodKind[]; size: number };

/** Drawings that overlap and lean, like shopping put down on a counter. */
export function FoodSpread({ kinds, size }: FoodSpreadProps): ReactElement {
  return (
    <View style={{ flexDirection: 'row', justifyContent: 'center', paddingLeft: size / 5 }}>
      {kinds.map((kind, place) => (
        <Food
          key={kind}
          kind={kind}
          size={size}
          style={{
            marginLeft: -size / 5,
            marginTop: place % 2 ? size / 6 : 0,
            transform: [{ rotate: place % 2 ? '9deg' : '-8deg' }],
          }}
        />
      ))}
    </View>
  );
}
