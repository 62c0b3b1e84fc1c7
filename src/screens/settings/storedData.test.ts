import { FIXED_KEYS, KEY_PREFIXES } from '../../store/persistence/keys';
import { STORED_DATA_GROUPS } from './storedData';

describe('STORED_DATA_GROUPS', () => {
  it('describes every storage key', () => {
    const keyNames = STORED_DATA_GROUPS.flatMap(group => group.keyNames);

    expect(new Set(keyNames)).toEqual(
      new Set(Object.keys({ ...FIXED_KEYS, ...KEY_PREFIXES })),
    );
  });
});
