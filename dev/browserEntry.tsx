import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../src/App';
import { systemClock } from '../src/services/native/systemClock';
import { createBrowserServices } from './browser/createBrowserServices';
import { PhoneInsetsProvider } from './preview/PhoneInsetsProvider';
import { PreviewPage } from './preview/PreviewPage';
import {
  applyClockSetting,
  applyDeviceSettings,
  readPreviewSettings,
} from './preview/previewSettings';
import { seedScenario } from './preview/seedScenario';

const MIN_CONTROL_PANEL_WIDTH = 900;

async function createPage(): Promise<ReactElement> {
  const settings = readPreviewSettings();
  if (window.innerWidth >= MIN_CONTROL_PANEL_WIDTH) {
    return <PreviewPage />;
  }
  const services = createBrowserServices(
    `sandhya-${settings.scenario}`,
    systemClock,
  );
  window.previewServices = services;
  applyClockSetting(services, settings);
  await seedScenario(settings.scenario, services);
  applyDeviceSettings(services, settings);
  return (
    <App
      services={services}
      InsetsProvider={
        settings.insets === 'phone' ? PhoneInsetsProvider : undefined
      }
    />
  );
}

// Detaches the inactive tabs, which is the default only on a phone.
enableScreens();

const root = createRoot(document.getElementById('root') as HTMLElement);
createPage().then(
  page => root.render(page),
  error =>
    root.render(<p role="alert">{`The preview did not start. ${error}`}</p>),
);
