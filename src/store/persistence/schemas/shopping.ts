import * as v from 'valibot';
import { localDateSchema } from './common';

export const shoppingTickListSchema = v.array(
  v.object({ name: v.string(), localDate: localDateSchema }),
);
