import { Fragment, type ReactElement } from 'react';
import { G } from 'react-native-svg';
import { getDoshaName } from '../../../catalog/queries';
import { capitalizeText, formatList } from '../../../domain/format';
import { CALMING_TASTES } from '../../../domain/tastes';
import { useTheme } from '../../../theme/useTheme';
import { DOSHAS, TASTES } from '../../../types/ayurveda';
import { Stroke } from '../parts';
import { DiagramLabel } from './DiagramLabel';
import { DiagramSvg } from './DiagramSvg';
import { DoshaPill } from './DoshaPill';
import { ElementMedallion } from './ElementMedallion';

const COLUMNS = [
  { dosha: 'vata', element: 'air', x: -22 },
  { dosha: 'pitta', element: 'fire', x: 43 },
  { dosha: 'kapha', element: 'water', x: 108 },
] as const;
const FIRST_ROW_Y = -65;
const ROW_HEIGHT = 39;

function describeTastes(): string {
  return DOSHAS.map(
    dosha =>
      `${getDoshaName(dosha)} is calmed by ${formatList(CALMING_TASTES[dosha])}.`,
  ).join(' ');
}

export function SixTastesDiagram(): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <DiagramSvg description={describeTastes()} height={296}>
      {COLUMNS.map(({ dosha, element, x }) => (
        <Fragment key={dosha}>
          <ElementMedallion element={element} x={x} y={-129} radius={17} />
          <DiagramLabel
            text={getDoshaName(dosha)}
            x={x}
            y={-99}
            color={tones[dosha].text}
            weight="semiBold"
          />
        </Fragment>
      ))}
      {TASTES.map((taste, rowIndex) => (
        <G
          key={taste}
          transform={`translate(0 ${FIRST_ROW_Y + rowIndex * ROW_HEIGHT})`}
        >
          <Stroke
            d={`M-139 ${-ROW_HEIGHT / 2}H139`}
            color={colors.border}
            width={1}
          />
          <DiagramLabel
            text={capitalizeText(taste)}
            x={-100}
            weight="semiBold"
          />
          {COLUMNS.map(({ dosha, x }) =>
            CALMING_TASTES[dosha].includes(taste) ? (
              <DoshaPill
                key={dosha}
                dosha={dosha}
                text="Calms"
                x={x}
                y={0}
                width={59}
              />
            ) : (
              <DiagramLabel
                key={dosha}
                text="Raises"
                x={x}
                color={colors.textMuted}
                weight="regular"
              />
            ),
          )}
        </G>
      ))}
    </DiagramSvg>
  );
}
