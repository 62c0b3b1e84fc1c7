import { addShadow, transformLayers, type Layer } from './layers';

/** SVG transforms that position the objects around a vessel. */
type TableSetting = {
  cloth: string;
  longProp: string;
  roundProp: string;
};

const SIDE_VIEW_SETTING: TableSetting = {
  cloth: 'translate(0 106) scale(8 2)',
  longProp: 'translate(-41 33) rotate(-28) scale(1.15)',
  roundProp: 'translate(43 36) scale(1.1)',
};
const LEFT_CLOTH_SETTING: TableSetting = {
  cloth: 'translate(-72 -44) rotate(-18) scale(1.5)',
  longProp: 'translate(-44 43) rotate(-42)',
  roundProp: 'translate(45 -43)',
};
const RIGHT_CLOTH_SETTING: TableSetting = {
  cloth: 'translate(62 58) rotate(14) scale(1.5)',
  longProp: 'translate(45 -39) rotate(-42)',
  roundProp: 'translate(-44 44)',
};

const SPOON: Layer[] = [
  {
    path: 'M0-36C10-36 10-19 2-14L2.8 33Q0 38-2.8 33L-2-14C-10-19-10-36 0-36Z',
    color: '#CFA064',
  },
  { path: 'M0-33.5C7-33.5 7-19 0-17.5C-7-19-7-33.5 0-33.5Z', color: '#B8854A' },
];

export function getTableSetting(
  view: 'top' | 'side',
  seed: number,
): TableSetting {
  if (view === 'side') {
    return SIDE_VIEW_SETTING;
  }
  return seed % 2 === 0 ? LEFT_CLOTH_SETTING : RIGHT_CLOTH_SETTING;
}

export function drawCloth(color: string, stripeColor: string): Layer[] {
  return [
    { path: 'M-42-44L42-44L42 44L-42 44Z', color },
    {
      path: 'M-42-38H42M-42-35H42M-42 35H42M-42 38H42M-36-44V44M-33-44V44M33-44V44M36-44V44',
      color: stripeColor,
      strokeWidth: 0.8,
      opacity: 0.8,
    },
  ];
}

/** Lies outside the square view box, so that only a wide frame shows it. */
export function drawSpoon(): Layer[] {
  return transformLayers(
    addShadow(SPOON, 1.4),
    'translate(70 12) rotate(4) scale(0.9)',
  );
}
