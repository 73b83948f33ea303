import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/app/App';

import { injectFault } from './faults';
import { FULL_WIDTH_PARAMETER, PhoneFrame } from './PhoneFrame';
import { addSampleProjects } from './samples/sampleProjects';
import { createBrowserServices } from './standIns/createBrowserServices';
import { discardRetargetedMouseEvents } from './touchEvents';

const DESKTOP_MEDIA_QUERY = '(pointer: fine) and (min-width: 700px)';

async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  if (matchMedia(DESKTOP_MEDIA_QUERY).matches && !parameters.has(FULL_WIDTH_PARAMETER)) {
    registerRootComponent(PhoneFrame);
    return;
  }
  discardRetargetedMouseEvents();
  const services = await createBrowserServices();
  if (parameters.has('sample')) addSampleProjects(services);
  const appServices = injectFault(services, parameters.get('fault'));
  registerRootComponent(() => <App services={appServices} />);
}

void startPreview();
