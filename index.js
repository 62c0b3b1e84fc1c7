import { AppRegistry } from 'react-native';
import { audioBaseUrl, lifetimeProductId, name } from './app.json';
import { App } from './src/App';
import { createNativeBillingService } from './src/services/native/billing/createNativeBillingService';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices({
  audioBaseUrl,
  billing: createNativeBillingService(lifetimeProductId),
});

function ReleaseApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => ReleaseApp);
