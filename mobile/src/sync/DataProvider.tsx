import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import type { PlatformServices } from '../platform/platformServices';
import { createDataClient } from './dataClient';
import { DataClientContext } from './useDataClient';

interface DataProviderProps {
  platformServices: PlatformServices;
  apiUrl: string;
  children: ReactNode;
}

export function DataProvider({ platformServices, apiUrl, children }: DataProviderProps) {
  const [client] = useState(() => createDataClient({ platformServices, apiUrl }));

  useEffect(() => {
    const { store } = client;
    onlineManager.setEventListener((setOnline) =>
      store.subscribe(() => setOnline(store.getState().connection.isOnline)),
    );
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') client.startSync();
    });
    void client.start();
    return () => {
      subscription.remove();
      void client.stop();
    };
  }, [client]);

  return (
    <DataClientContext value={client}>
      <Provider store={client.store}>
        <QueryClientProvider client={client.queryClient}>{children}</QueryClientProvider>
      </Provider>
    </DataClientContext>
  );
}
