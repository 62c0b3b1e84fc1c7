import { memo, type ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { Backdrop, Hills, Shapes, SPARKLE, SPRIG } from '../parts';
import { FillSvg } from '../parts/FillSvg';
import { mixColors } from '../parts/mixColors';
import { EXTENDED_COVERS } from './extendedCovers';
import { FOUNDATION_COVERS } from './foundationCovers';

interface Props {
  chapterId: string;
  /** Extra backdrop above the subject, as a fraction of the subject's height. */
  topInsetRatio?: number;
}

/** Fills its parent. The shared backdrop is cropped to fit; the chapter's subject stays whole. */
export const ChapterCover = memo(
  ({ chapterId, topInsetRatio = 0 }: Props): ReactElement => {
    const cover = FOUNDATION_COVERS[chapterId] ?? EXTENDED_COVERS[chapterId];
    if (cover === undefined) {
      throw new RangeError(`No cover exists for chapterId "${chapterId}"`);
    }
    const { topColor, bottomColor, subject } = cover;
    const hillColor = mixColors(topColor, bottomColor, 0.55);
    const top = -100 * topInsetRatio;
    const height = 100 - top;
    return (
      <>
        <FillSvg
          viewBox={`-130 ${top} 260 ${height}`}
          preserveAspectRatio="xMidYMax slice"
          backgroundColor={topColor}
        >
          <Backdrop
            colors={`${topColor} ${mixColors(topColor, bottomColor, 0.35)} ${bottomColor}`}
          />
          <Shapes
            d={SPARKLE}
            at="-52 24 1.3, 55 34, 46 14 .7, -76 44 .8, 88 20 1.2, -108 18, 116 46 .8"
            fill="#FFF3D1B0"
          />
          <Hills y="70 80 72 84 74 68 78" colors={`${hillColor} ${topColor}`} />
          <Shapes
            d={SPRIG}
            at="-58 94 3.6 -12, 59 94 3 14, -96 94 4.6 6, 100 94 4.2 -8"
            fill={topColor}
          />
          <Hills y="88 92 86 92 88" colors={`${topColor} ${topColor}`} />
        </FillSvg>
        <FillSvg
          viewBox={`-45 ${top} 90 ${height}`}
          preserveAspectRatio="xMidYMax meet"
        >
          <Circle cy={54} r={44} fill="#FFFFFF12" />
          {subject}
        </FillSvg>
      </>
    );
  },
);
