import { FIXED_KEYS } from '../persistence/keys';
import { selectLocalDate } from '../selectors/calendar';
import { selectShoppingTicks } from '../selectors/shopping';
import { shoppingTicksChanged } from '../slices/shoppingTicksSlice';
import type { AppThunk } from '../store';

/** Applies the change before the write, so that the list stays usable when storage fails. */
export function toggleShoppingTick(name: string): AppThunk {
  return (dispatch, getState, { database }) => {
    const ticks = selectShoppingTicks(getState());
    dispatch(
      shoppingTicksChanged(
        ticks.some(tick => tick.name === name)
          ? ticks.filter(tick => tick.name !== name)
          : [...ticks, { name, localDate: selectLocalDate(getState()) }],
      ),
    );
    return database.runExclusive(({ writeRecords }) =>
      writeRecords({ [FIXED_KEYS.shoppingTicks]: getState().shoppingTicks }),
    );
  };
}
