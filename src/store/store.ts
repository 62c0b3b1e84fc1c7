import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import { allDataDeleted } from './actions';
import { createDatabase, type Database } from './persistence/database';
import { breathSlice } from './slices/breathSlice';
import { calendarSlice } from './slices/calendarSlice';
import { checkinsSlice } from './slices/checkinsSlice';
import { downloadsSlice } from './slices/downloadsSlice';
import { draftsSlice } from './slices/draftsSlice';
import { journalSlice } from './slices/journalSlice';
import { latestCheckinSlice } from './slices/latestCheckinSlice';
import { launchSlice } from './slices/launchSlice';
import { playbackSlice } from './slices/playbackSlice';
import { profileSlice } from './slices/profileSlice';
import { purchaseSlice } from './slices/purchaseSlice';
import { remindersSlice } from './slices/remindersSlice';
import { ritualSlice } from './slices/ritualSlice';
import { sessionsSlice } from './slices/sessionsSlice';
import { shoppingTicksSlice } from './slices/shoppingTicksSlice';
import { timerSlice } from './slices/timerSlice';

const reduceSlices = combineSlices(
  breathSlice,
  calendarSlice,
  checkinsSlice,
  downloadsSlice,
  draftsSlice,
  journalSlice,
  latestCheckinSlice,
  launchSlice,
  playbackSlice,
  profileSlice,
  purchaseSlice,
  remindersSlice,
  ritualSlice,
  sessionsSlice,
  shoppingTicksSlice,
  timerSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;
export type ThunkContext = Services & { database: Database };
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

function reduceRoot(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  return reduceSlices(allDataDeleted.match(action) ? undefined : state, action);
}

export function createAppStore(services: Services): AppStore {
  const context: ThunkContext = {
    ...services,
    database: createDatabase(services.storage),
  };
  return configureStore({
    reducer: reduceRoot,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks visit every journal entry on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
