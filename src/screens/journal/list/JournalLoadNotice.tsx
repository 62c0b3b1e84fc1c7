import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { LoadFailure } from '../../../components/timeline/LoadFailure';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { loadJournal } from '../../../store/thunks/journal';
import { formatEntryCount } from '../formatCounts';

/** Says so whenever the list is shorter than the stored journal. */
export function JournalLoadNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { status, invalidCount } = useAppSelector(state => state.journal);
  if (status === 'failed') {
    return (
      <LoadFailure
        title="Your journal didn't fully open"
        onRetry={() => dispatch(loadJournal())}
      />
    );
  }
  return invalidCount > 0 ? (
    <Notice
      icon={IconAlertTriangle}
      tone="pitta"
      title={`${formatEntryCount(invalidCount)} can't be read`}
      lines={[
        'The rest of your journal is safe. Importing an earlier export in Settings can bring back damaged writing.',
      ]}
    />
  ) : null;
}
