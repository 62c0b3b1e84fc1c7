import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { SEASONS } from '../../types/ayurveda';
import {
  EPISODE_SCENES,
  MEDITATION_SCENES,
  SOUNDSCAPE_IDS,
} from '../../types/scene';
import { SeasonLandscape } from './landscapes/SeasonLandscape';
import { Scene } from './scenes/Scene';
import { SpotIllustration, type SpotSubject } from './SpotIllustration';
import { SPOT_SUBJECTS } from './spotSubjects';
import { TechniqueArtwork } from './TechniqueArtwork';
import { TECHNIQUE_FIGURES } from './techniqueFigures';

// Android's path parser throws on data such as "NaN", which a browser skips.
function getInvalidPaths() {
  return screen
    .UNSAFE_getAllByType(Path)
    .map(path => path.props.d)
    .filter(data => !/^M[\d MLHVQCSAZ.,e-]+$/.test(data));
}

describe('path data', () => {
  it.each([...MEDITATION_SCENES, ...EPISODE_SCENES, ...SOUNDSCAPE_IDS])(
    'is valid in the %s scene',
    sceneId => {
      render(<Scene sceneId={sceneId} />);

      expect(getInvalidPaths()).toEqual([]);
    },
  );

  it.each(SEASONS)('is valid in the %s landscape', season => {
    render(
      <SeasonLandscape season={season} timeOfDay="night" landHeight={140} />,
    );

    expect(getInvalidPaths()).toEqual([]);
  });

  it.each(Object.keys(TECHNIQUE_FIGURES))('is valid in the %s figure', id => {
    render(<TechniqueArtwork techniqueId={id} />);

    expect(getInvalidPaths()).toEqual([]);
  });

  it.each(Object.keys(SPOT_SUBJECTS) as SpotSubject[])(
    'is valid in the %s spot illustration',
    subject => {
      render(<SpotIllustration subject={subject} size={120} />);

      expect(getInvalidPaths()).toEqual([]);
    },
  );
});
