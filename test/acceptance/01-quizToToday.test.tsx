import { screen } from '@testing-library/react-native';
import { catalog } from '../../src/catalog';
import { answerQuestions } from '../helpers/answerQuestions';
import { expectVisibleText, pressButton } from '../helpers/interactions';
import { listAnswerTitles } from '../helpers/quizAnswers';
import { renderApp, restartApp } from '../helpers/renderApp';
import { getStoredRecord } from '../helpers/storedRecords';

async function saveQuizOnFreshInstall() {
  const services = await renderApp();
  await pressButton('Take the quiz');
  await answerQuestions(listAnswerTitles({ pitta: 10, vata: 5 }));
  await pressButton('Save');
  return services;
}

describe('Acceptance check 1: quiz to Today', () => {
  it('stores Pitta with no secondary dosha', async () => {
    const services = await saveQuizOnFreshInstall();

    expect(getStoredRecord(services, 'profile')).toMatchObject({
      primaryDosha: 'pitta',
      secondaryDosha: null,
      quizScores: { vata: 5, pitta: 10, kapha: 0 },
    });
  });

  it('shows four picks that are tagged Pitta', async () => {
    await saveQuizOnFreshInstall();

    const shownItems = catalog.items.filter(item =>
      screen.queryByText(item.type === 'wisdom' ? item.body : item.title),
    );
    expect(
      shownItems.map(item => [item.type, item.doshas.includes('pitta')]),
    ).toEqual([
      ['technique', true],
      ['meditation', true],
      ['recipe', true],
      ['wisdom', true],
    ]);
  });

  it('opens on Today after a restart', async () => {
    await restartApp(await saveQuizOnFreshInstall());

    expectVisibleText('Picked for you');
  });
});
