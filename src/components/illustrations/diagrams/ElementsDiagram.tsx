import { Fragment, type ReactElement } from 'react';
import { getDoshaName } from '../../../catalog/queries';
import { capitalizeText, formatList } from '../../../domain/format';
import { useTheme } from '../../../theme/useTheme';
import { DOSHAS, type Dosha } from '../../../types/ayurveda';
import { Stroke } from '../parts';
import { DiagramLabel } from './DiagramLabel';
import { DiagramSvg } from './DiagramSvg';
import { DoshaPill } from './DoshaPill';
import {
  ElementMedallion,
  ELEMENTS,
  type ElementName,
} from './ElementMedallion';

const DOSHA_ELEMENTS: Record<Dosha, readonly ElementName[]> = {
  vata: ['space', 'air'],
  pitta: ['fire', 'water'],
  kapha: ['water', 'earth'],
};
const DOSHA_X = { vata: -85, pitta: 9, kapha: 95 };

function getElementX(element: ElementName): number {
  return (ELEMENTS.indexOf(element) - 2) * 57;
}

function describeElements(): string {
  const pairs = DOSHAS.map(
    dosha => `${getDoshaName(dosha)} is ${formatList(DOSHA_ELEMENTS[dosha])}.`,
  );
  return `From finest to most solid: ${formatList(ELEMENTS)}. ${pairs.join(' ')}`;
}

function createConnectorsPath(dosha: Dosha): string {
  const endX = DOSHA_X[dosha];
  return DOSHA_ELEMENTS[dosha]
    .map(getElementX)
    .map(startX => `M${startX} 17C${startX} 44 ${endX} 34 ${endX} 61`)
    .join('');
}

export function ElementsDiagram(): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <DiagramSvg description={describeElements()} height={190}>
      <DiagramLabel
        text="Open"
        x={-114}
        y={-82}
        color={colors.textMuted}
        weight="regular"
      />
      <Stroke
        d="M-86 -82H86M81 -86L86 -82L81 -78"
        color={colors.controlBorder}
        width={1}
      />
      <DiagramLabel
        text="Solid"
        x={114}
        y={-82}
        color={colors.textMuted}
        weight="regular"
      />
      {ELEMENTS.map(element => (
        <Fragment key={element}>
          <ElementMedallion
            element={element}
            x={getElementX(element)}
            y={-38}
            radius={24}
          />
          <DiagramLabel
            text={capitalizeText(element)}
            x={getElementX(element)}
            y={1}
          />
        </Fragment>
      ))}
      {DOSHAS.map(dosha => (
        <Fragment key={dosha}>
          <Stroke
            d={createConnectorsPath(dosha)}
            color={tones[dosha].fill}
            width={2}
          />
          <DoshaPill
            dosha={dosha}
            text={getDoshaName(dosha)}
            x={DOSHA_X[dosha]}
            y={75}
            width={74}
          />
        </Fragment>
      ))}
    </DiagramSvg>
  );
}
