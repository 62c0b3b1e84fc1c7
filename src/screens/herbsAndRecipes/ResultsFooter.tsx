import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { StatusMessage } from '../../components/StatusMessage';
import { formatCount } from '../../domain/format';
import type { FilterResults } from './useFilterResults';

interface Props {
  results: FilterResults;
  onWidenFilter(): void;
  onClearQuery(): void;
}

/** The next step when the filters hide matches or nothing matches. */
export function ResultsFooter({
  results: { query, rows, hiddenCount },
  onWidenFilter,
  onClearQuery,
}: Props): ReactElement | null {
  if (rows.length > 0) {
    return query !== '' && hiddenCount > 0 ? (
      <Button
        label={`Show ${hiddenCount} more outside these filters`}
        variant="secondary"
        onPress={onWidenFilter}
      />
    ) : null;
  }
  if (hiddenCount === 0) {
    return (
      <StatusMessage
        subject="search"
        title="Nothing found"
        message={`No herb or recipe matches "${query}". Try one ingredient, such as ginger or rice.`}
      >
        <Button label="Back to the list" onPress={onClearQuery} />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      subject="search"
      title="Nothing with these filters"
      message={
        query === ''
          ? 'These dishes are meant for another dosha or season.'
          : `"${query}" has ${formatCount(hiddenCount, 'match', 'matches')} among the other herbs and recipes.`
      }
    >
      <Button label="Look through everything" onPress={onWidenFilter} />
    </StatusMessage>
  );
}
