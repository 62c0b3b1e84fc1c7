import IconCloudBolt from '@tabler/icons-react-native/IconCloudBolt';
import IconScale from '@tabler/icons-react-native/IconScale';
import type { ReactElement, ReactNode } from 'react';
import { catalog } from '../../catalog';
import { getDoshaName } from '../../catalog/queries';
import { AppText } from '../../components/AppText';
import { BulletList } from '../../components/BulletList';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DOSHA_ICONS } from '../../components/doshaIcons';
import { DoshaMeter } from '../../components/DoshaMeter';
import { ListRow } from '../../components/ListRow';
import { ResultScreen } from '../../components/screen/ResultScreen';
import { Section } from '../../components/Section';
import {
  getConstitutionId,
  getPercentages,
  rankDoshas,
  type Constitution,
} from '../../domain/quiz';
import { getConstitutionName } from './getConstitutionName';

interface Props {
  title: string;
  constitution: Constitution;
  footer: ReactNode;
  children?: ReactNode;
}

export function ConstitutionView({
  title,
  constitution,
  footer,
  children,
}: Props): ReactElement {
  const { primaryDosha, secondaryDosha, quizScores } = constitution;
  const constitutionId = getConstitutionId(constitution);
  const text = catalog.constitutionTexts[constitutionId];
  const percentages = getPercentages(constitution);
  const orderedDoshas = [
    primaryDosha,
    ...rankDoshas(quizScores).filter(dosha => dosha !== primaryDosha),
  ];

  return (
    <ResultScreen
      title={title}
      overline="Your constitution"
      headline={getConstitutionName(constitution)}
      summary={text.tagline}
      icon={DOSHA_ICONS[primaryDosha]}
      tone={primaryDosha}
      footer={footer}
    >
      <Card isRaised>
        <Section
          title="Your three doshas"
          accessory={
            secondaryDosha && (
              <Chip
                label={
                  constitutionId === 'even'
                    ? 'All three even'
                    : `Second: ${getDoshaName(secondaryDosha)}`
                }
                tone={secondaryDosha}
              />
            )
          }
        >
          {orderedDoshas.map(dosha => (
            <DoshaMeter
              key={dosha}
              dosha={dosha}
              percent={percentages[dosha]}
              detail={catalog.doshaTexts[dosha].elements}
            />
          ))}
        </Section>
      </Card>
      {children}
      <Section title="What this means">
        <AppText>{text.description}</AppText>
        <Card>
          <ListRow
            icon={IconScale}
            title="In balance"
            detail={text.inBalance}
          />
          <ListRow
            icon={IconCloudBolt}
            tone="neutral"
            title="Under strain"
            detail={text.underStrain}
          />
        </Card>
      </Section>
      <Section title="Three places to start">
        <Card>
          <BulletList items={text.tips} />
        </Card>
      </Section>
    </ResultScreen>
  );
}
