import { render, screen } from '@testing-library/react-native';
import { Activity, memo } from 'react';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import { queryKeys } from '../src/query/queryKeys';
import { connectivityChanged } from '../src/store/connectionSlice';
import { createDataClient, type DataClient } from '../src/sync/dataClient';
import { createRecordSet } from '../src/sync/recordSet';
import { useClosetSelector } from '../src/sync/useCloset';
import { DataClientContext } from '../src/sync/useDataClient';
import { useIsOnline } from '../src/sync/useIsOnline';
import { useToday } from '../src/time/useClock';
import { API_URL } from './support/fakeApi';
import { createDeviceMemory, createMemoryPlatformServices } from './support/memoryPlatformServices';

function useHasLoadedPieces(): boolean {
  return useClosetSelector((closet) => closet.hasLoadedPieces);
}

/** Renders the result of `useValue` in a hidden `Activity`, like a tab that has not been opened. */
function renderHiddenReader(useValue: () => unknown) {
  const platformServices = createMemoryPlatformServices(createDeviceMemory());
  const client = createDataClient({ platformServices, apiUrl: API_URL });
  const Reader = memo(function Reader({ colour }: { colour: string }) {
    return <Text style={{ color: colour }}>{String(useValue())}</Text>;
  });
  const createTree = (mode: 'hidden' | 'visible', colour: string) => (
    <DataClientContext value={client}>
      <Provider store={client.store}>
        <Activity mode={mode}>
          <Reader colour={colour} />
        </Activity>
      </Provider>
    </DataClientContext>
  );
  render(createTree('hidden', 'black'));
  return {
    client,
    rerenderReader: () => screen.rerender(createTree('hidden', 'white')),
    showReader: () => screen.rerender(createTree('visible', 'white')),
  };
}

beforeEach(() => void jest.useFakeTimers({ now: new Date(2026, 2, 1, 12) }));
afterEach(() => void jest.useRealTimers());

test.each([
  {
    storeName: 'the Redux store',
    useValue: useIsOnline,
    changeStore: ({ store }: DataClient) => store.dispatch(connectivityChanged(false)),
    expectedText: 'false',
  },
  {
    storeName: 'the closet',
    useValue: useHasLoadedPieces,
    changeStore: ({ queryClient }: DataClient) => queryClient.setQueryData(queryKeys.closetPieces, createRecordSet()),
    expectedText: 'true',
  },
  {
    storeName: 'the date',
    useValue: useToday,
    changeStore: () => jest.setSystemTime(new Date(2026, 2, 2, 12)),
    expectedText: '2026-03-02',
  },
])('a prerendered component shows a change to $storeName that followed its last render', (testCase) => {
  const { client, rerenderReader, showReader } = renderHiddenReader(testCase.useValue);
  rerenderReader();
  testCase.changeStore(client);
  showReader();
  expect(screen.getByText(testCase.expectedText)).toBeOnTheScreen();
});
