import { addShadow, transformLayers, type Layer } from './layers';
import { GLAZES, type BackdropColors, type BACKDROPS } from './palette';
import { SIDE_PROPS } from './sideProps';
import { drawCloth, drawSpoon, getTableSetting } from './tableSettings';
import { drawTopping, type Topping } from './toppings';
import { VESSELS } from './vessels';

type SidePropName = keyof typeof SIDE_PROPS;

export type Dish = {
  backdrop: keyof typeof BACKDROPS;
  vessel: [shape: keyof typeof VESSELS, glaze: keyof typeof GLAZES];
  foodColor: string | null;
  /** From bottom to top. */
  toppings: Topping[];
  sideProps: [long: SidePropName, round: SidePropName];
};

function drawSideProp(name: SidePropName, transform: string): Layer[] {
  return transformLayers(addShadow(SIDE_PROPS[name](), 1.2), transform);
}

/** `seed` varies the table setting and the positions of the toppings. */
export function drawDish(
  dish: Dish,
  colors: BackdropColors,
  seed: number,
): Layer[] {
  const [shape, glazeName] = dish.vessel;
  const [longProp, roundProp] = dish.sideProps;
  const { view, foodRadius, drawServing } = VESSELS[shape];
  const setting = getTableSetting(view, seed);
  const toppings = dish.toppings.flatMap((topping, index) =>
    drawTopping(topping, foodRadius, seed + index),
  );
  return [
    ...transformLayers(
      drawCloth(colors.cloth, colors.background),
      setting.cloth,
    ),
    ...(view === 'top' ? drawSpoon() : []),
    ...drawSideProp(longProp, setting.longProp),
    ...drawSideProp(roundProp, setting.roundProp),
    ...drawServing({
      glaze: GLAZES[glazeName],
      foodColor: dish.foodColor,
      toppings,
    }),
  ];
}
