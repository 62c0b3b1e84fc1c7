import type { ReactElement } from 'react';
import { Card } from './Card';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Omit<ListRowProps, 'hasChevron'> {
  onPress(): void;
}

/** A card of one row that opens something. */
export function LinkCard({ onPress, ...rowProps }: Props): ReactElement {
  return (
    <Card onPress={onPress}>
      <ListRow {...rowProps} hasChevron />
    </Card>
  );
}
