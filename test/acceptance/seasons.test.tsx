import { screen } from '@testing-library/react-native';
import { createProfile } from '../../dev/scenarios/profile';
import {
  advanceClock,
  expectVisibleText,
  openTab,
  pressButton,
  pressControl,
  typeText,
} from '../helpers/interactions';
import { renderApp } from '../helpers/renderApp';

const SEARCH_LABEL = 'Search name or ingredient';

function renderFreeApp(now?) {
  return renderApp({ now, records: { profile: createProfile() } });
}

function expectUnlockScreen() {
  expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
}

describe('Seasons', () => {
  it('changes season at midnight on the 15th', async () => {
    await renderFreeApp('2027-03-14T23:59');
    await openTab('Seasons');

    await advanceClock(60_000);

    expectVisibleText('Now · 15 Mar to 14 May');
  });

  it('keeps the browsed season after one of its practices is closed', async () => {
    await renderFreeApp();
    await openTab('Seasons');
    await pressControl('radio', 'Grishma');

    await pressButton(/Bathe in cool water/);
    await pressButton('Go back');

    expectVisibleText('About Grishma');
  });

  it('returns to the current season when the tab is reopened', async () => {
    await renderFreeApp();
    await openTab('Seasons');
    await pressControl('radio', 'Grishma');

    await openTab('Today');
    await openTab('Seasons');

    expectVisibleText('About Hemanta');
  });
});

describe('Herbs & Recipes', () => {
  async function searchCatalog(query) {
    await renderFreeApp();
    await pressButton('Recipes');
    await typeText(SEARCH_LABEL, query);
  }

  it('returns to the list from a search with no result', async () => {
    await searchCatalog('pizza');

    await pressButton('Back to the list');

    expectVisibleText('Triphala');
  });

  it('opens Unlock for a locked recipe', async () => {
    await searchCatalog('kheer');

    await pressButton(/Rice Kheer/);

    expectUnlockScreen();
  });

  it("lists a herb's own sources first", async () => {
    await searchCatalog('liquorice');
    await pressButton(/Liquorice/);

    await pressButton(/Sources/);

    expect(
      screen.getAllByText(/^(Ashtanga Hridaya|Bhavaprakasha)$/)[0],
    ).toHaveTextContent('Bhavaprakasha');
  });
});

describe('Guide', () => {
  async function openChapter(title) {
    await renderFreeApp();
    await pressButton('Guide');
    await pressButton(title);
  }

  it('goes back to the list from the next chapter', async () => {
    await openChapter(/The three doshas/);

    await pressButton(/Next chapter/);
    await pressButton('Go back');

    expectVisibleText('Foundations');
  });

  it('opens Unlock after the last free chapter', async () => {
    await openChapter(/The six seasons/);

    await pressButton(/Next chapter/);

    expectUnlockScreen();
  });

  it('follows a link from a chapter to a tab', async () => {
    await openChapter(/The six seasons/);

    await pressButton(/See the current season/);

    expectVisibleText('About Hemanta');
  });
});
