import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { BulletList } from '../../../components/BulletList';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';

const OUTCOMES = [
  'See which dosha has drifted',
  'Get a dish, a breath and a habit to try',
  'Find your own seasonal pattern',
];

export function AboutSection(): ReactElement {
  return (
    <Section title="Why check in?">
      <AppText>
        Your constitution stays the same. Weather, work and food move you around
        it, and Ayurveda calls that passing state Vikriti.
      </AppText>
      <Card>
        <BulletList items={OUTCOMES} />
      </Card>
    </Section>
  );
}
