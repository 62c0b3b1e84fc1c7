import { screen } from '@testing-library/react-native';
import { pressButton } from './interactions';

/** Goes from a technique's overview to its setup. */
export async function completeTeaching() {
  await pressButton('Learn the steps');
  while (screen.queryByText('Next')) {
    await pressButton('Next');
  }
  await pressButton("I'm ready");
}
