import { render, screen } from '@testing-library/react-native';
import { listItems } from '../../../catalog/queries';
import { darkTheme, lightTheme } from '../../../theme/colors';
import { ThemeOverrideContext } from '../../../theme/useTheme';
import { getDish } from './dishes';
import { drawDish } from './drawDish';
import { BACKDROPS } from './palette';
import { RecipeArtwork } from './RecipeArtwork';

const ARGUMENT_COUNTS: Record<string, number> = {
  M: 2,
  L: 2,
  H: 1,
  V: 1,
  Q: 4,
  C: 6,
  Z: 0,
};

const recipeIds = listItems('recipe').map(recipe => recipe.id);

/** The backdrop and seed are fixed, so only the dish can make a difference. */
function drawRecipe(recipeId: string) {
  return drawDish(getDish(recipeId), BACKDROPS.peach.light, 0);
}

function listMalformedCommands(path: string) {
  return path.split(/(?=[A-Z])/).filter(command => {
    const argumentCount = command.match(/\d*\.?\d+/g)?.length ?? 0;
    return argumentCount !== ARGUMENT_COUNTS[command.charAt(0)];
  });
}

describe.each(recipeIds)('%s', recipeId => {
  // The native path parsers throw on data that a browser tolerates.
  it('has artwork with well-formed path data', () => {
    const malformedCommands = drawRecipe(recipeId).flatMap(({ path }) =>
      listMalformedCommands(path),
    );

    expect(malformedCommands).toEqual([]);
  });

  it('has at most 36 paths', () => {
    expect(drawRecipe(recipeId).length).toBeLessThanOrEqual(36);
  });
});

it('draws every recipe differently', () => {
  const drawings = recipeIds.map(id => JSON.stringify(drawRecipe(id)));

  expect(new Set(drawings).size).toBe(recipeIds.length);
});

it('gives adjacent recipes different backdrops', () => {
  const backdrops = recipeIds.map(id => getDish(id).backdrop);

  const repeatedIds = recipeIds.filter(
    (_, index) => backdrops[index] === backdrops[index + 1],
  );

  expect(repeatedIds).toEqual([]);
});

it('rejects an unknown recipe id', () => {
  expect(() => getDish('toast')).toThrow(
    'No artwork is defined for recipeId "toast"',
  );
});

it('is hidden from screen readers', () => {
  render(<RecipeArtwork recipeId="golden-mung-kitchari" />);

  expect(screen.toJSON()).toMatchObject({ props: { 'aria-hidden': true } });
});

it.each([
  { name: 'light', theme: lightTheme, backgroundColor: '#FBE6CF' },
  { name: 'dark', theme: darkTheme, backgroundColor: '#382A1F' },
])(
  'paints its own background in the $name theme',
  ({ theme, backgroundColor }) => {
    render(
      <ThemeOverrideContext value={theme}>
        <RecipeArtwork recipeId="golden-mung-kitchari" />
      </ThemeOverrideContext>,
    );

    expect(screen.root).toHaveStyle({ backgroundColor });
  },
);
