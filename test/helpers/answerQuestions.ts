import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from './interactions';

export async function answerQuestions(optionTitles) {
  for (const title of optionTitles) {
    fireEvent.press(screen.getByText(title));
    await pressButton('Next');
  }
}
