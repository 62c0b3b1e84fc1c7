import type { ReactElement } from 'react';
import { catalog } from '../catalog';
import { getDoshaName } from '../catalog/queries';
import { useAppSelector } from '../store/hooks';
import {
  selectPrimaryDosha,
  selectSecondaryDosha,
} from '../store/selectors/profile';
import { DOSHAS, type Season } from '../types/ayurveda';
import { DOSHA_ICONS } from './doshaIcons';
import { DoshaRow } from './DoshaRow';
import { Notice } from './Notice';

interface Props {
  season: Season;
}

const TREND_PHRASES = {
  accumulates: 'gathers',
  aggravated: 'peaks',
  subsides: 'settles',
  steady: 'holds steady',
};

/** The contents of a card: what `season` does to each dosha, then advice for the user's own. */
export function SeasonDoshaEffects({ season }: Props): ReactElement {
  const { doshas } = catalog.seasonTexts[season];
  const ownDoshas = [
    useAppSelector(selectPrimaryDosha),
    useAppSelector(selectSecondaryDosha),
  ].filter(dosha => dosha !== null);
  return (
    <>
      {DOSHAS.map(dosha => (
        <DoshaRow
          key={dosha}
          dosha={dosha}
          title={`${getDoshaName(dosha)} ${TREND_PHRASES[doshas[dosha].trend]}`}
          detail={doshas[dosha].effect}
        />
      ))}
      {ownDoshas.map(dosha => (
        <Notice
          key={dosha}
          icon={DOSHA_ICONS[dosha]}
          tone={dosha}
          title={`For your ${getDoshaName(dosha)}`}
          lines={[doshas[dosha].advice]}
        />
      ))}
    </>
  );
}
