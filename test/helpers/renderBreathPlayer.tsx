import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import { createLifetimeProfile } from '../../dev/scenarios/profile';
import { BreathPlayerScreen } from '../../src/screens/breath/BreathPlayerScreen';
import { ServicesContext } from '../../src/services/Services';
import { advanceClock } from './interactions';
import { launchStore } from './launchStore';

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return <Text>Previous screen</Text>;
}

/** The breath player above an empty screen, which renders much faster than the whole app. */
export async function renderBreathPlayer(techniqueId, records = {}) {
  const { store, services } = await launchStore({
    records: { profile: createLifetimeProfile(), ...records },
  });
  const routes = [
    { name: 'Tabs' },
    { name: 'BreathPlayer', params: { techniqueId } },
  ];
  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <NavigationContainer initialState={{ routes }}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={PreviousScreen} />
            <Stack.Screen name="BreathPlayer" component={BreathPlayerScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </Provider>
    </ServicesContext>,
  );
  await advanceClock(0);
  return services;
}
