import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { catalog } from '../../catalog';
import { SourceRow } from './SourceRow';

async function pressGingerLink() {
  const source = catalog.sources.find(({ id }) => id === 'nccih-ginger');
  render(<SourceRow source={source} />);
  fireEvent.press(screen.getByRole('button', { expanded: false }));
  await act(async () =>
    fireEvent.press(
      screen.getByRole('link', { name: 'Read at nccih.nih.gov: Ginger' }),
    ),
  );
}

describe('SourceRow', () => {
  it("opens the source's URL", async () => {
    await pressGingerLink();

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'https://www.nccih.nih.gov/health/ginger',
    );
  });

  it('reports a URL that cannot be opened', async () => {
    Linking.openURL.mockRejectedValueOnce(
      new Error('No activity handles the URL'),
    );

    await pressGingerLink();

    expect(screen.getByText("That link didn't open")).toBeOnTheScreen();
  });
});
