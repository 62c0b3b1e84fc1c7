import type { ReactElement } from 'react';
import { Section } from '../../components/Section';

export function GuidedList(): ReactElement {
  return <Section title="Meditations">{null}</Section>;
}
