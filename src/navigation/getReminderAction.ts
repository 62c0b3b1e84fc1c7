import { StackActions, type StackActionType } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { getDraftId, type EntryTarget } from '../domain/journalDraft';
import { selectDailyPicks } from '../store/selectors/picks';
import type { RootState } from '../store/store';
import type { TimeOfDay } from '../types/ayurveda';
import type { Destination, RootStackParamList } from '../types/routes';

interface OpenRoute {
  name: string;
  params?: object;
}

/** Closing one of these can lose writing, answers or a running session. */
const PROTECTED_ROUTE_NAMES: ReadonlySet<string> = new Set<
  keyof RootStackParamList
>([
  'BreathPlayer',
  'CheckinQuestions',
  'JournalEditor',
  'Quiz',
  'QuizResult',
  'Timer',
]);

function getDestination(moment: TimeOfDay, state: RootState): Destination {
  if (moment === 'midday') {
    const { technique } = selectDailyPicks(state);
    return { name: 'BreathPlayer', params: { techniqueId: technique.id } };
  }
  const type = moment === 'morning' ? 'intention' : 'reflection';
  const entry = state.ritual[type];
  return {
    name: 'JournalEditor',
    params: entry ? { entry } : { type, localDate: state.ritual.date },
  };
}

function isSameRoute(route: OpenRoute, destination: Destination): boolean {
  if (route.name !== destination.name) {
    return false;
  }
  // The journal and the ritual hold different objects for one entry.
  return destination.name === 'JournalEditor'
    ? getDraftId(route.params as EntryTarget) === getDraftId(destination.params)
    : shallowEqual(route.params, destination.params);
}

/**
 * The navigation action for a tapped reminder, or null when there is nothing to
 * open. `routes` is the root stack. Returning to Today would close a protected
 * route, so above one the intention opens in the editor.
 */
export function getReminderAction(
  moment: TimeOfDay,
  state: RootState,
  routes: readonly OpenRoute[],
): StackActionType | null {
  if (!state.profile.hasCompletedWelcome) {
    return null;
  }
  const hasProtectedRoute = routes.some(({ name }) =>
    PROTECTED_ROUTE_NAMES.has(name),
  );
  if (moment === 'morning' && !hasProtectedRoute) {
    return StackActions.popTo('Tabs', { screen: 'Today', params: { moment } });
  }
  // Beginning the breath would end the timer.
  if (moment === 'midday' && routes.some(({ name }) => name === 'Timer')) {
    return null;
  }
  const destination = getDestination(moment, state);
  const topRoute = routes.at(-1);
  if (topRoute && isSameRoute(topRoute, destination)) {
    return null;
  }
  // A track player starts its track whenever it regains focus.
  if (topRoute?.name === 'TrackPlayer') {
    return StackActions.replace(destination.name, destination.params);
  }
  // `navigate` would replace the params of an open editor or breath player.
  return StackActions.push(destination.name, destination.params);
}
