import { render } from '@testing-library/react-native';
import { Text } from 'react-native';
import {
  advanceClock,
  expectNoText,
  expectVisibleText,
} from '../../test/helpers/interactions';
import { AfterFirstFrame } from '../components/AfterFirstFrame';
import { renderScreenLayout } from './renderScreenLayout';

function createRoute(name, text = 'Content') {
  return renderScreenLayout({
    route: { name },
    children: (
      <AfterFirstFrame key={text}>
        <Text>{text}</Text>
      </AfterFirstFrame>
    ),
  });
}

beforeEach(() => jest.useFakeTimers());

it("omits the content from a route's first frame", () => {
  render(createRoute('Guide'));

  expectNoText('Content');
});

it('mounts the content one frame later', async () => {
  render(createRoute('Guide'));

  await advanceClock(16);

  expectVisibleText('Content');
});

it('mounts later content of an open route at once', async () => {
  const { rerender } = render(createRoute('Quiz', 'Question 1'));
  await advanceClock(16);

  rerender(createRoute('Quiz', 'Question 2'));

  expectVisibleText('Question 2');
});

it('renders the tabs whole in their first frame', () => {
  render(createRoute('Tabs'));

  expectVisibleText('Content');
});
