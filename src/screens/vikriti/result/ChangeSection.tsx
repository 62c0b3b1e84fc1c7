import IconArrowRight from '@tabler/icons-react-native/IconArrowRight';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { WrapRow } from '../../../components/WrapRow';
import { compareAnswers } from '../../../domain/checkinChange';
import { capitalizeText } from '../../../domain/format';
import { useAppSelector } from '../../../store/hooks';
import { selectLocalDate } from '../../../store/selectors/calendar';
import { DOSHAS } from '../../../types/ayurveda';
import type { VikritiCheckin } from '../../../types/records';
import { formatCheckinDate, formatDomains } from '../checkinTexts';
import { LevelChangeTile } from './LevelChangeTile';

interface Props {
  checkin: VikritiCheckin;
  previousCheckin: VikritiCheckin;
}

const CHANGE_ROWS = [
  {
    change: 'settled',
    title: 'Back to usual',
    icon: IconCheck,
    tone: 'primary',
  },
  {
    change: 'continuing',
    title: 'Still there',
    icon: IconArrowRight,
    tone: 'neutral',
  },
  { change: 'new', title: 'New or changed', icon: IconPlus, tone: 'neutral' },
] as const;

export function ChangeSection({
  checkin,
  previousCheckin,
}: Props): ReactElement {
  const today = useAppSelector(selectLocalDate);
  const domainsByChange = compareAnswers(
    previousCheckin.answers,
    checkin.answers,
  );
  const rows = CHANGE_ROWS.filter(
    ({ change }) => domainsByChange[change].length > 0,
  );
  return (
    <Section
      title={`Since ${formatCheckinDate(previousCheckin.localDate, today)}`}
    >
      <Card>
        {checkin.quizTakenAt === previousCheckin.quizTakenAt ? (
          <WrapRow>
            {DOSHAS.map(dosha => (
              <LevelChangeTile
                key={dosha}
                dosha={dosha}
                previousLevel={previousCheckin.levels[dosha]}
                level={checkin.levels[dosha]}
              />
            ))}
          </WrapRow>
        ) : (
          <AppText variant="detail">
            You retook the quiz in between, so the levels are not compared.
          </AppText>
        )}
        {rows.map(({ change, ...rowProps }) => (
          <ListRow
            key={change}
            {...rowProps}
            detail={capitalizeText(formatDomains(domainsByChange[change]))}
          />
        ))}
      </Card>
    </Section>
  );
}
