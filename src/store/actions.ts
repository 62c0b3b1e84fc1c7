import { createAction } from '@reduxjs/toolkit';
import type { LaunchRecords } from './persistence/launchRecords';

/** Each slice takes its own records from the payload. */
export const launchRecordsLoaded = createAction<LaunchRecords>(
  'launchRecordsLoaded',
);

/** Resets every slice. */
export const allDataDeleted = createAction('allDataDeleted');
