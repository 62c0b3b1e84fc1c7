import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { advanceClock, openTab } from '../../test/helpers/interactions';
import { launchStore } from '../../test/helpers/launchStore';
import { FloatingTabBar } from './FloatingTabBar';

const Tabs = createBottomTabNavigator();

function EmptyScreen() {
  return null;
}

function renderTabBar(props) {
  return <FloatingTabBar {...props} />;
}

async function renderPracticeTab(params) {
  const { store } = await launchStore();
  const navigation = createNavigationContainerRef();
  render(
    <Provider store={store}>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Practice', params }] }}
      >
        <Tabs.Navigator
          tabBar={renderTabBar}
          screenOptions={{ headerShown: false }}
        >
          <Tabs.Screen name="Today" component={EmptyScreen} />
          <Tabs.Screen name="Practice" component={EmptyScreen} />
        </Tabs.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  return navigation;
}

it("keeps a tab's params after another tab was open", async () => {
  const navigation = await renderPracticeTab({ section: 'timer' });
  await openTab('Today');

  await openTab('Practice');

  expect(navigation.getCurrentRoute().params).toEqual({ section: 'timer' });
});

it('selects a tapped tab before it navigates', async () => {
  const navigation = await renderPracticeTab();

  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  expect(navigation.getCurrentRoute().name).toBe('Practice');
});

it('opens the later of two tabs that are tapped at once', async () => {
  const navigation = await renderPracticeTab();

  fireEvent.press(screen.getByRole('tab', { name: 'Practice' }));
  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));
  await advanceClock(0);

  expect(navigation.getCurrentRoute().name).toBe('Today');
});

it('selects a tab that a link opens after an earlier tap', async () => {
  const navigation = await renderPracticeTab();
  await openTab('Today');

  act(() => navigation.navigate('Practice'));

  expect(screen.getByRole('tab', { name: 'Practice' })).toBeSelected();
});
