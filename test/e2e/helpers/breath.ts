import { getItem } from '../../../src/catalog/queries';
import { pressButton } from './interactions';

export async function completeTeaching(page, techniqueId) {
  await pressButton(page, 'Learn the steps');
  const stepCount = getItem('technique', techniqueId).steps.length;
  for (let stepNumber = 1; stepNumber < stepCount; stepNumber++) {
    await pressButton(page, 'Next');
  }
  await pressButton(page, "I'm ready");
}
