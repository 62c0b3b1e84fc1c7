import { fireEvent, screen } from '@testing-library/react-native';
import { createCheckins } from '../../dev/scenarios/checkins';
import { createLifetimeProfile } from '../../dev/scenarios/profile';
import { answerQuestions } from '../helpers/answerQuestions';
import { listCheckinTitles } from '../helpers/checkinAnswers';
import {
  createCheckinRecords,
  createTestCheckin,
  VATA_SYMPTOMS,
} from '../helpers/checkinRecords';
import {
  advanceClock,
  expectNoText,
  expectVisibleText,
  pressButton,
} from '../helpers/interactions';
import { renderApp } from '../helpers/renderApp';
import { listStoredRecords } from '../helpers/storedRecords';

const SAVE_LABEL = 'Save and see my result';

function renderWithVataCheckins(localDates, profileOverrides = {}) {
  const checkins = localDates.map(localDate =>
    createTestCheckin(localDate, VATA_SYMPTOMS),
  );
  return renderApp({
    records: createCheckinRecords(checkins, profileOverrides),
  });
}

async function openReview() {
  const services = await renderWithVataCheckins([]);
  const titles = listCheckinTitles(VATA_SYMPTOMS);
  await pressButton(/^How has your week been/);
  await pressButton('Begin');
  await answerQuestions(titles.slice(0, -1));
  fireEvent.press(screen.getByText(titles.at(-1)));
  await pressButton('Review');
  return services;
}

describe('the review', () => {
  it('saves one check-in on a double tap', async () => {
    const services = await openReview();

    fireEvent.press(screen.getByText(SAVE_LABEL));
    await pressButton(SAVE_LABEL);

    expect(listStoredRecords(services, 'checkin:')).toHaveLength(1);
    expectVisibleText('Vata is high');
  });

  it('scores an answer that was changed there', async () => {
    await openReview();

    await pressButton(/^Sleep/);
    fireEvent.press(screen.getByText('As usual for me'));
    await pressButton('Review');
    await pressButton(SAVE_LABEL);

    expectVisibleText(
      'In proportion overall, though Vata showed in your answer on digestion.',
    );
  });

  it('keeps the answers when the save fails', async () => {
    const services = await openReview();
    services.storage.failsWrites = true;

    await pressButton(SAVE_LABEL);

    expectVisibleText("That didn't save");
    expectVisibleText('Light and broken');
  });
});

describe('the result', () => {
  it('suggests a clinician after the same drift three times running', async () => {
    await renderWithVataCheckins(['2026-12-07', '2026-12-14', '2026-12-21']);

    await pressButton(/^Vata is high/);

    expectVisibleText('Worth a conversation');
  });

  it('keeps its levels but has no constitution marker after a retake', async () => {
    await renderWithVataCheckins(['2026-12-21'], {
      primaryDosha: 'vata',
      quizScores: { vata: 15, pitta: 0, kapha: 0 },
      quizTakenAt: '2026-12-21T07:30:00.000Z',
    });

    await pressButton(/^Vata is high/);

    expectVisibleText('50%');
    expectNoText(/^usually/);
  });
});

describe('Today', () => {
  it('opens the recipe that a suggestion names', async () => {
    const checkin = {
      ...createTestCheckin('2026-12-21', VATA_SYMPTOMS),
      suggestionIds: ['vata-digestion-food-1'],
    };
    await renderApp({ records: createCheckinRecords([checkin]) });

    await pressButton(/^Takra after lunch/);

    expect(
      screen.getByRole('heading', { name: 'Spiced Takra' }),
    ).toBeOnTheScreen();
  });

  it('shows no check-in card to a free user without history', async () => {
    await renderWithVataCheckins([], { lifetimeUnlocked: false });

    expectNoText(/your week been|past check-ins|This week/);
  });

  it('replaces the suggestions with a way to History on a refund', async () => {
    const services = await renderWithVataCheckins(['2026-12-21']);

    services.billing.refundPurchase();
    await advanceClock(0);
    await pressButton(/^Your past check-ins/);

    expectVisibleText('21 December · Hemanta');
  });
});

describe('History', () => {
  it('renders only the first rows of 520 check-ins', async () => {
    const checkins = createCheckins(createLifetimeProfile(), '2026-12-21', 520);
    await renderApp({ records: createCheckinRecords(checkins) });

    await pressButton('Check-in');
    await pressButton('See history');

    expect(screen.getAllByText(/^(Balanced.*|\w+ high)$/)).toHaveLength(6);
  });

  it('opens on a retry after a failed read', async () => {
    const services = await renderWithVataCheckins(['2026-12-21']);
    services.storage.failsReads = true;
    await pressButton('Check-in');
    await pressButton('See history');

    services.storage.failsReads = false;
    await pressButton('Try again');

    expectVisibleText('Vata high');
  });
});
