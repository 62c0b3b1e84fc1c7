import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { listItems } from '../../../catalog/queries';
import { darkTheme } from '../../../theme/colors';
import { ThemeOverrideContext } from '../../../theme/useTheme';
import { HerbArtwork } from './HerbArtwork';

const herbIds = listItems('herb').map(herb => herb.id);

function renderPaths(herbId: string): string[] {
  render(<HerbArtwork herbId={herbId} />);
  return screen.UNSAFE_getAllByType(Path).map(path => path.props.d);
}

describe('HerbArtwork', () => {
  it('has a distinct drawing for every herb', () => {
    const drawings = herbIds.map(herbId => renderPaths(herbId).join());

    expect(new Set(drawings).size).toBe(18);
  });

  it.each(herbIds)('draws %s with fewer than 40 paths', herbId => {
    expect(renderPaths(herbId).length).toBeLessThan(40);
  });

  // The native path parsers reject tokens such as "NaN" and "undefined".
  it.each(herbIds)('draws %s with only commands and numbers', herbId => {
    expect(renderPaths(herbId).join('')).toMatch(/^M[MLQCTZ\d .-]+$/);
  });

  it('is hidden from screen readers', () => {
    render(<HerbArtwork herbId="tulsi" />);

    expect(screen.toJSON()).toMatchObject({ props: { 'aria-hidden': true } });
  });

  it('paints a dark background in the dark theme', () => {
    render(
      <ThemeOverrideContext value={darkTheme}>
        <HerbArtwork herbId="tulsi" />
      </ThemeOverrideContext>,
    );

    expect(screen.root).toHaveStyle({ backgroundColor: '#272535' });
  });

  it('rejects an unknown herbId', () => {
    expect(() => render(<HerbArtwork herbId="mint" />)).toThrow(
      'No drawing exists for herbId "mint"',
    );
  });
});
