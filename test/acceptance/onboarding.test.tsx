import { screen } from '@testing-library/react-native';
import { createProfile } from '../../dev/scenarios/profile';
import { answerQuestions } from '../helpers/answerQuestions';
import { createTestServices } from '../helpers/createTestServices';
import { expectVisibleText, pressButton } from '../helpers/interactions';
import { getTiebreakTitle, listAnswerTitles } from '../helpers/quizAnswers';
import { launchApp, renderApp, restartApp } from '../helpers/renderApp';
import { getStoredRecord } from '../helpers/storedRecords';

async function startQuiz() {
  const services = await renderApp();
  await pressButton('Take the quiz');
  return services;
}

describe('the quiz', () => {
  it('keeps an answer when the user goes back', async () => {
    await startQuiz();
    await answerQuestions(['Broad and sturdy']);

    await pressButton('Back');

    expect(
      screen.getByRole('radio', { name: /Broad and sturdy/ }),
    ).toBeChecked();
  });

  it('offers only the tied doshas in the tiebreak', async () => {
    await startQuiz();

    await answerQuestions(listAnswerTitles({ vata: 7, kapha: 7, pitta: 1 }));

    expect(
      ['vata', 'pitta', 'kapha'].filter(dosha =>
        screen.queryByText(getTiebreakTitle(dosha)),
      ),
    ).toEqual(['vata', 'kapha']);
  });

  it('stores the answers when Save is retried after a failure', async () => {
    const services = await startQuiz();
    await answerQuestions(listAnswerTitles({ kapha: 15 }));
    services.storage.failsWrites = true;
    await pressButton('Save');
    expectVisibleText("That didn't save");
    services.storage.failsWrites = false;

    await pressButton('Save');

    expect(getStoredRecord(services, 'quizAnswers')[14]).toEqual({
      questionId: 'friendship',
      dosha: 'kapha',
      takenAt: '2026-12-21T07:40:00.000Z',
    });
  });
});

it('remembers "Skip for now" and shows the quiz banner', async () => {
  const services = await renderApp();
  await pressButton('Skip for now');

  await restartApp(services);

  expectVisibleText('Find your dosha');
});

describe('a failed read at launch', () => {
  async function launchWithFailingReads() {
    const services = createTestServices({
      records: { profile: createProfile() },
    });
    services.storage.failsReads = true;
    services.billing.ownership = 'unfinished';
    jest.spyOn(services.storage, 'setMany');
    return launchApp(services);
  }

  it('writes nothing', async () => {
    const { storage } = await launchWithFailingReads();

    expect(storage.setMany).not.toHaveBeenCalled();
  });

  it('offers a retry that opens Today', async () => {
    const { storage } = await launchWithFailingReads();
    storage.failsReads = false;

    await pressButton('Try again');

    expectVisibleText('Picked for you');
  });
});

it('does not open records of a newer schema', async () => {
  await renderApp({ records: { schemaVersion: 2, profile: createProfile() } });

  expectVisibleText('Please update Sandhya');
});
