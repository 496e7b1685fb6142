import Beef from 'lucide-react-native/icons/beef';
import Carrot from 'lucide-react-native/icons/carrot';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Egg from 'lucide-react-native/icons/egg';
import Flame from 'lucide-react-native/icons/flame';
import Ham from 'lucide-react-native/icons/ham';
import Leaf from 'lucide-react-native/icons/leaf';
import Soup from 'lucide-react-native/icons/soup';
import TreePine from 'lucide-react-native/icons/tree-pine';
import Utensils from 'lucide-react-native/icons/utensils';
import Wind from 'lucide-react-native/icons/wind';
import { isMeat, isOven, type Dish } from '../core/records/dish';
import type { Occasion } from '../core/records/plan';
import type { IconTileProps } from './IconTile';

export const OCCASION_TILES: Record<Occasion, IconTileProps> = {
  christmas: { glyph: TreePine, tint: 'good' },
  sunday_roast: { glyph: Beef, tint: 'accent' },
  thanksgiving: { glyph: Leaf, tint: 'warning' },
  easter: { glyph: Egg, tint: 'info' },
  other: { glyph: Utensils, tint: 'accent' },
};

const MEAT_GLYPHS = {
  turkey: Drumstick,
  chicken: Drumstick,
  duck: Drumstick,
  goose: Drumstick,
  beef: Beef,
  lamb: Ham,
  gammon: Ham,
  pork: Ham,
};
const CATEGORY_GLYPHS = {
  meat: Beef,
  potatoes: Flame,
  vegetables: Carrot,
  sauce: Soup,
  other: Utensils,
};

export function dishTile({
  category,
  meatType,
  appliance = 'conventional',
}: Pick<Dish, 'category'> & Partial<Dish>): IconTileProps {
  const glyph = meatType ? MEAT_GLYPHS[meatType] : CATEGORY_GLYPHS[category];
  if (isOven(appliance)) {
    return { glyph, tint: isMeat({ category }) ? 'accent' : 'good' };
  }
  const applianceGlyph = appliance === 'hob' ? CookingPot : Wind;
  return {
    glyph: meatType || category === 'sauce' ? glyph : applianceGlyph,
    tint: 'info',
  };
}
