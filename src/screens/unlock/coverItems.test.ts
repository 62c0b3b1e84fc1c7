import { getItem } from '../../catalog/queries';
import { findRequestedItem, listCoverItems } from './coverItems';

it('finds the item that a destination opens', () => {
  const destination = {
    name: 'BreathPlayer',
    params: { techniqueId: 'ujjayi' },
  };

  expect(findRequestedItem(destination).title).toBe('Ujjayi');
});

it('finds no item for the check-in', () => {
  expect(findRequestedItem({ name: 'Checkin' })).toBeUndefined();
});

it('puts the requested item between two items of other types', () => {
  expect(listCoverItems(getItem('soundscape', 'forest'))).toMatchObject([
    { type: 'meditation' },
    { id: 'forest' },
    { type: 'recipe' },
  ]);
});
