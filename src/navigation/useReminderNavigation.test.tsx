import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { createProfile } from '../../dev/scenarios/profile';
import { advanceClock, pressButton } from '../../test/helpers/interactions';
import { launchStore } from '../../test/helpers/launchStore';
import { emitTrackEvent, getTrackChannel } from '../../test/helpers/tracks';
import { TrackPlayerScreen } from '../screens/audio/TrackPlayerScreen';
import { BreathPlayerScreen } from '../screens/breath/BreathPlayerScreen';
import { ServicesContext } from '../services/Services';
import { completeTeaching } from '../store/thunks/breath';
import { useReminderNavigation } from './useReminderNavigation';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const TRACK_ROUTE = { name: 'TrackPlayer', params: { trackId: 'still-water' } };
const SHEETALI_ROUTE = {
  name: 'BreathPlayer',
  params: { techniqueId: 'sheetali' },
};

function EmptyScreen() {
  return null;
}

/** Only the players are real, which renders much faster than the whole app. */
function PlayerNavigator({ topRoute }) {
  useReminderNavigation(navigation);
  return (
    <NavigationContainer
      ref={navigation}
      initialState={{ routes: [{ name: 'Tabs' }, topRoute] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={EmptyScreen} />
        <Stack.Screen name="JournalEditor" component={EmptyScreen} />
        <Stack.Screen name="BreathPlayer" component={BreathPlayerScreen} />
        <Stack.Screen name="TrackPlayer" component={TrackPlayerScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

async function renderRoute(topRoute) {
  const { store, services } = await launchStore({
    records: { profile: createProfile() },
  });
  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <PlayerNavigator topRoute={topRoute} />
      </Provider>
    </ServicesContext>,
    { wrapper: GestureHandlerRootView },
  );
  await advanceClock(0);
  return { store, services };
}

function pressReminder({ reminderScheduler }, moment) {
  return act(async () => reminderScheduler.pressReminder(moment));
}

async function beginSession(store, techniqueId) {
  await act(() => store.dispatch(completeTeaching(techniqueId)));
  await pressButton('Skip teaching');
  await pressButton('Begin');
}

describe('a reminder tapped while a player is open', () => {
  it('keeps a track playing', async () => {
    const { services } = await renderRoute(TRACK_ROUTE);

    await pressReminder(services, 'night');

    expect(getTrackChannel(services).isPlaying).toBe(true);
  });

  it('does not replay an ended track when the editor closes', async () => {
    const { services } = await renderRoute(TRACK_ROUTE);
    await act(() => emitTrackEvent(services, { type: 'ended' }));
    await pressReminder(services, 'night');

    await act(async () => navigation.goBack());

    expect(getTrackChannel(services)).toBeUndefined();
  });

  it('releases the wake lock of the covered teaching steps', async () => {
    const { services } = await renderRoute(SHEETALI_ROUTE);
    await pressButton('Learn the steps');

    await pressReminder(services, 'night');

    expect(services.screenWakeLock.isHeld).toBe(false);
  });

  it('keeps the cue sounds of a session that a second session covered', async () => {
    const { store, services } = await renderRoute(SHEETALI_ROUTE);
    await beginSession(store, 'sheetali');
    await pressReminder(services, 'midday');
    await beginSession(store, 'dirga');
    await pressButton('End');
    await pressButton('End session');

    await pressButton('Resume');

    expect(services.audioPlayer.channels.get('breath:rest')).toMatchObject({
      isPlaying: true,
    });
  });
});
