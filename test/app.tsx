import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { toTimestamp } from '@/core/dates';
import { createRepository } from '@/data/repository';
import { ServicesContext } from '@/state/ServicesContext';

import { NOW } from './builders';
import { advanceTime, flushFrames, installFrameClock } from './clock';
import { seedStorage, type SeedData } from './seedStorage';
import { createFakeServices, type FakeServices } from './services.fake';

interface LaunchOptions extends SeedData {
  url?: string;
  now?: Date;
  services?: FakeServices;
  /** Starts with an active subscription, both in the store and in the cache. */
  hasPro?: boolean;
}

async function mountApp(services: FakeServices, url: string) {
  const { getPathname } = renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  installFrameClock();
  await advanceTime(0);
  await advanceTime(0);
  return { getPathname };
}

/** Starts a new process over `services` as they are, and waits for the first screen. */
export async function renderApp(services: FakeServices, url = '/') {
  // The app keeps one set of stores for each Services object.
  const processServices = { ...services };
  return { services, processServices, ...(await mountApp(processServices, url)) };
}

/** Stores the given data for an onboarded user, then renders the app under a fake clock. */
export async function launchApp(options: LaunchOptions = {}) {
  const { url, now = NOW, services = createFakeServices(), hasPro = false, ...seedData } = options;
  jest.useFakeTimers({ now });
  if (hasPro) {
    services.billing.activateSubscription();
    const storeEntitlement = await services.billing.getEntitlement();
    seedData.entitlement = { ...storeEntitlement, lastCheckedAt: toTimestamp(now) };
  }
  await seedStorage(services.storage, seedData);
  return renderApp(services, url);
}

/** Ends the app as a killed process ends: none of its timers runs again. */
export function killApp() {
  const now = Date.now();
  screen.unmount();
  flushFrames();
  jest.useFakeTimers({ now });
}

export async function restartApp(services: FakeServices, url = '/') {
  killApp();
  return renderApp(services, url);
}

/** Mounts the app again within its process, as Android does when it recreates the Activity. */
export function remountApp({ processServices }, url = '/') {
  killApp();
  return mountApp(processServices, url);
}

/** Reads what the next launch would load. */
export function readStoredData(services: FakeServices) {
  return createRepository(services.storage).loadData();
}

export function readStoredTrials(services: FakeServices, sessionId: string) {
  return createRepository(services.storage).loadTrials(sessionId);
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function openTab(name: string) {
  fireEvent.press(screen.getByTestId(`tab-${name}`), {});
  await advanceTime(0);
}
