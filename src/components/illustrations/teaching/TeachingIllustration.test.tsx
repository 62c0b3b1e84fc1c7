import { render, screen } from '@testing-library/react-native';
import { TEACHING_ILLUSTRATION_IDS } from '../../../types/teaching';
import { TeachingIllustration } from './TeachingIllustration';

it.each(TEACHING_ILLUSTRATION_IDS)(
  'renders %s hidden from screen readers',
  illustrationId => {
    render(<TeachingIllustration illustrationId={illustrationId} size={240} />);

    expect(screen.toJSON()).toMatchObject({ props: { 'aria-hidden': true } });
  },
);
