import IconChartDonut from '@tabler/icons-react-native/IconChartDonut';
import IconListCheck from '@tabler/icons-react-native/IconListCheck';
import type { ReactElement } from 'react';
import { getDoshaName } from '../../catalog/queries';
import { ListRow } from '../../components/ListRow';
import {
  getPercentages,
  rankDoshas,
  type Constitution,
} from '../../domain/quiz';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface Props {
  /** null until the quiz is saved. */
  constitution: Constitution | null;
}

function formatPercentages(constitution: Constitution): string {
  const percentages = getPercentages(constitution);
  return rankDoshas(percentages)
    .map(dosha => `${getDoshaName(dosha)}\u00A0${percentages[dosha]}%`)
    .join(', ');
}

export function ConstitutionRows({ constitution }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      {constitution && (
        <ListRow
          icon={IconChartDonut}
          tone={constitution.primaryDosha}
          title="Your result"
          detail={formatPercentages(constitution)}
          onPress={() => navigation.navigate('Constitution', { constitution })}
        />
      )}
      <ListRow
        icon={IconListCheck}
        title={constitution ? 'Retake quiz' : 'Take the quiz'}
        detail="About three minutes"
        onPress={() => navigation.navigate('Quiz')}
      />
    </>
  );
}
