import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DoshaChip } from '../../../components/DoshaChip';
import { Section } from '../../../components/Section';
import { listDomains } from '../../../domain/vikriti';
import type { VikritiCheckin } from '../../../types/records';
import { AnswerRow } from '../AnswerRow';
import { listAnsweredQuestions } from '../checkinCatalog';
import { formatDomains } from '../checkinTexts';

interface Props {
  checkin: VikritiCheckin;
}

/** The reported symptoms, each with its dosha. Renders nothing without any. */
export function AnswersSection({
  checkin: { answers },
}: Props): ReactElement | null {
  const baselineDomains = listDomains(answers, 'baseline');
  if (baselineDomains.length === answers.length) {
    return null;
  }
  return (
    <Section title="What you noticed">
      <Card>
        {listAnsweredQuestions(answers).map(
          ({ question, option }) =>
            option.value !== 'baseline' && (
              <AnswerRow
                key={question.id}
                question={question}
                option={option}
                tone={option.value}
                trailing={<DoshaChip dosha={option.value} />}
              />
            ),
        )}
        {baselineDomains.length > 0 && (
          <AppText variant="detail">{`As usual: ${formatDomains(baselineDomains)}.`}</AppText>
        )}
      </Card>
    </Section>
  );
}
