import type { ReactElement } from 'react';
import { Section } from '../../components/Section';

export function TechniqueList(): ReactElement {
  return <Section title="Techniques">{null}</Section>;
}
