import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import appConfig from '../app.json';
import { App } from '../src/App';
import { createNativeBillingService } from '../src/services/native/billing/createNativeBillingService';
import { createNativeServices } from '../src/services/native/createNativeServices';
import { createFakeBilling } from './fakes/fakeBilling';

/** True buys from the store's sandbox instead of the fake. */
const USES_STORE_SANDBOX = false;

/** Served by `npm run dev`. Android reaches it after `adb reverse tcp:5173 tcp:5173`. */
const AUDIO_BASE_URL = 'http://localhost:5173/media';

const services = createNativeServices({
  audioBaseUrl: AUDIO_BASE_URL,
  billing: USES_STORE_SANDBOX
    ? createNativeBillingService(appConfig.lifetimeProductId)
    : createFakeBilling(),
});

function DebugApp(): ReactElement {
  return <App services={services} />;
}

AppRegistry.registerComponent(appConfig.name, () => DebugApp);
