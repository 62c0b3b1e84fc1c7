import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import type { AnsweredQuestion } from './checkinCatalog';
import { DOMAIN_ICONS } from './checkinIcons';

type Props = AnsweredQuestion &
  Pick<ListRowProps, 'tone' | 'trailing' | 'onPress'>;

export function AnswerRow({
  question,
  option,
  ...rowProps
}: Props): ReactElement {
  return (
    <ListRow
      icon={DOMAIN_ICONS[question.id]}
      title={question.topic}
      detail={option.title}
      {...rowProps}
    />
  );
}
