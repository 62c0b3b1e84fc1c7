import { render } from '@testing-library/react-native';
import { listItems } from '../../../catalog/queries';
import { ChapterCover } from './ChapterCover';

describe('ChapterCover', () => {
  it.each(listItems('guideChapter').map(chapter => chapter.id))(
    'draws %s with finite coordinates',
    chapterId => {
      const tree = render(<ChapterCover chapterId={chapterId} />).toJSON();

      expect(JSON.stringify(tree)).not.toContain('NaN');
    },
  );
});
