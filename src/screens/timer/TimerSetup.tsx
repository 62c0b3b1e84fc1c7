import type { ReactElement } from 'react';
import { Section } from '../../components/Section';

export function TimerSetup(): ReactElement {
  return <Section title="Duration">{null}</Section>;
}
