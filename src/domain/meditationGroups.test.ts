import { listItems } from '../catalog/queries';
import { groupMeditations } from './meditationGroups';

function groupCatalog(overrides = {}) {
  return groupMeditations(listItems('meditation'), {
    dosha: 'pitta',
    timeOfDay: 'morning',
    lifetimeUnlocked: true,
    ...overrides,
  });
}

describe('groupMeditations', () => {
  it('starts with the meditations written for this time of day', () => {
    expect(groupCatalog().suitedNow.map(({ id }) => id)).toEqual([
      'morning-dew',
      'wide-sky',
      'still-water',
      'open-hills',
    ]);
  });

  it('puts locked meditations last for a free user', () => {
    const { suitedNow } = groupCatalog({ lifetimeUnlocked: false });

    expect(suitedNow.map(({ locked }) => locked)).toEqual([
      false,
      false,
      true,
      true,
    ]);
  });

  it.each([
    ['pitta', [4, 4, 13]],
    [null, [9, 12, 0]],
  ])('divides all 21 meditations for dosha %s', (dosha, expectedSizes) => {
    const groups = Object.values(groupCatalog({ dosha }));

    expect(groups.map(group => group.length)).toEqual(expectedSizes);
  });
});
