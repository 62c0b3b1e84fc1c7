import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

function tapButton(name, timestamp, pageY) {
  fireEvent.press(screen.getByRole('button', { name }), {
    nativeEvent: { timestamp, pageX: 200, pageY },
  });
}

it.each([
  ['ignores a double tap that lands on another control', 'Save', 120, 700, 1],
  ['accepts a double tap on the same control', 'Review', 120, 700, 2],
  ['accepts a later tap at the same point', 'Save', 350, 700, 2],
  ['accepts a quick tap at another point', 'Save', 120, 650, 2],
])('%s', (_description, name, timestamp, pageY, expectedPressCount) => {
  const onPress = jest.fn();
  render(
    <>
      <Touchable aria-label="Review" onPress={onPress} />
      <Touchable aria-label="Save" onPress={onPress} />
    </>,
  );
  // The previous tap is module state, which a distant tap replaces.
  tapButton('Review', 0, 0);
  onPress.mockClear();

  tapButton('Review', 0, 700);
  tapButton(name, timestamp, pageY);

  expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
});
