import type { Account } from '@hemlore/contract';
import { configure, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';
import path from 'node:path';
import type { ComponentType } from 'react';
import { AppProviders } from '../../src/AppProviders';
import { ACCOUNT, API_URL, installFakeApi } from './fakeApi';
import { createDeviceMemory, createMemoryPlatformServices } from './memoryPlatformServices';
import { storeSession } from './storeSession';

configure({ asyncUtilTimeout: 30_000 });

export const routeContext = requireContext(path.join(__dirname, '../../app'));

interface RenderAppOptions {
  url?: string;
  /** `null` starts signed out. */
  account?: Account | null;
  /** Screens to add to the real route tree, by context key, such as `./example.tsx`. */
  extraRoutes?: Record<string, ComponentType>;
  memory?: ReturnType<typeof createDeviceMemory>;
}

/** Renders the real providers and route tree on in-memory platform services, and returns the device's memory. */
export async function renderApp({
  url = '/',
  account = ACCOUNT,
  extraRoutes = {},
  memory = createDeviceMemory(),
}: RenderAppOptions = {}) {
  installFakeApi(account);
  const platformServices = createMemoryPlatformServices(memory);
  if (account) await storeSession(platformServices, { accessToken: 'access', refreshToken: 'refresh', user: account });

  const loadRoute = (key: string) => (key in extraRoutes ? { default: extraRoutes[key] } : routeContext(key));
  const context = Object.assign(loadRoute, routeContext, {
    keys: () => [...routeContext.keys(), ...Object.keys(extraRoutes)],
  });
  render(
    <AppProviders platformServices={platformServices} apiUrl={API_URL}>
      <ExpoRoot context={context} location={url} />
    </AppProviders>,
  );
  await screen.findAllByRole('button');
  return memory;
}
