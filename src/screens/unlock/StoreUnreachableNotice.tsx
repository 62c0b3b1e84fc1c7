import type { ReactElement } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';

export function StoreUnreachableNotice(): ReactElement {
  return (
    <ErrorNotice
      title="The store didn't answer"
      message="Check that you are online and signed in, then try again."
    />
  );
}
