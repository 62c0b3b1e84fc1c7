import type { ReactElement } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';

interface Props {
  hasSaveFailed: boolean;
  hasDraftFailed: boolean;
}

export function SaveFailureNotice({
  hasSaveFailed,
  hasDraftFailed,
}: Props): ReactElement | null {
  if (hasSaveFailed) {
    return (
      <ErrorNotice message="Your words are still here. Check that your phone has free space, then try again." />
    );
  }
  return hasDraftFailed ? (
    <ErrorNotice
      title="This draft isn't stored"
      message="Save it before you close Sandhya."
    />
  ) : null;
}
