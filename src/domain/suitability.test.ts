import { groupSeasonItems, sortBySuitability } from './suitability';

const PITTA_PROFILE = {
  primaryDosha: 'pitta',
  secondaryDosha: null,
  lifetimeUnlocked: false,
};

function createItem(doshas, overrides = {}) {
  return { doshas, seasons: ['sharat'], locked: false, ...overrides };
}

const pittaItem = createItem(['pitta']);
const kaphaItem = createItem(['kapha']);
const lockedPittaKaphaItem = createItem(['pitta', 'kapha'], { locked: true });

describe('sortBySuitability', () => {
  it('ranks both doshas above the primary, and the primary above the secondary', () => {
    const profile = { ...PITTA_PROFILE, secondaryDosha: 'kapha' };

    expect(
      sortBySuitability([kaphaItem, pittaItem, lockedPittaKaphaItem], profile),
    ).toEqual([lockedPittaKaphaItem, pittaItem, kaphaItem]);
  });

  it('ranks a locked item below an equally suitable free one', () => {
    expect(
      sortBySuitability([lockedPittaKaphaItem, pittaItem], PITTA_PROFILE),
    ).toEqual([pittaItem, lockedPittaKaphaItem]);
  });

  it('ignores locks after the lifetime purchase', () => {
    const profile = { ...PITTA_PROFILE, lifetimeUnlocked: true };

    expect(
      sortBySuitability([lockedPittaKaphaItem, pittaItem], profile),
    ).toEqual([lockedPittaKaphaItem, pittaItem]);
  });
});

describe('groupSeasonItems', () => {
  const items = [
    kaphaItem,
    pittaItem,
    createItem(['pitta'], { seasons: ['grishma'] }),
  ];

  it("splits the season's items by the primary dosha", () => {
    expect(groupSeasonItems(items, 'sharat', PITTA_PROFILE)).toEqual({
      suitedItems: [pittaItem],
      otherItems: [kaphaItem],
    });
  });

  it("counts all of the season's items as suited without a dosha", () => {
    const profile = { ...PITTA_PROFILE, primaryDosha: null };

    expect(groupSeasonItems(items, 'sharat', profile)).toEqual({
      suitedItems: [kaphaItem, pittaItem],
      otherItems: [],
    });
  });
});
