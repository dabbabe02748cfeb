import { expect, jest, test } from '@jest/globals';
import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Button } from '../components/ui/Button';
import { ScrollScreen } from '../components/ui/ScrollScreen';
import { queryKeys } from '../src/query/queryKeys';
import { ACCOUNT, PIECE, RECORD_ID } from './support/fakeApi';
import { renderApp, routeContext } from './support/renderApp';

const MEMBER_URLS = routeContext
  .keys()
  .filter((key) => !/_layout|\+|\(auth\)|legal\//.test(key))
  .map((key) => key.replace(/^\.(\/\(tabs\))?|(\/index)?\.tsx$/g, '') || '/')
  .map((url) => url.replaceAll('[id]', RECORD_ID).replace(/\[\w+]/g, 'example'));

const findHeading = (name) => screen.findByRole('heading', { name });

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  // `press` returns the promise of the handler, which can depend on a render that `act` defers.
  await act(async () => void fireEvent.press(button));
}

test('every member route renders without an error', async () => {
  const memory = await renderApp();
  expect(await screen.findByRole('button', { name: new RegExp(`^${PIECE.name}`) })).toBeOnTheScreen();
  expect(MEMBER_URLS).toEqual(expect.arrayContaining(['/', '/settings', `/pieces/${RECORD_ID}`]));

  for (const url of MEMBER_URLS) {
    await act(async () => router.navigate(url));
    await screen.findAllByRole('button');
    expect({ url, errors: memory.reportedErrors }).toEqual({ url, errors: [] });
    expect(screen.queryByText('We can’t find that page')).toBeNull();
    if (router.canDismiss()) await act(async () => router.dismissAll());
  }
});

test('a signed-out user reaches no member route', async () => {
  const memory = await renderApp({ account: null, url: '/settings' });
  expect(await findHeading(/Know your closet/)).toBeOnTheScreen();

  await act(async () => router.push('/legal/rules'));
  expect(await findHeading('Community Rules')).toBeOnTheScreen();
  expect(memory.reportedErrors).toEqual([]);
});

test('an account without a handle opens Profile Setup', async () => {
  await renderApp({ account: { ...ACCOUNT, handle: null }, url: '/settings' });
  expect(await findHeading('Your profile')).toBeOnTheScreen();
});

test('a system back action on a changed form asks first', async () => {
  await renderApp({ url: '/settings/profile' });
  fireEvent.changeText(await screen.findByLabelText('Bio'), 'Pleats');

  await act(async () => router.back());
  await pressButton('Discard');
  expect(await findHeading('My Closet')).toBeOnTheScreen();
});

test('a render error and a failed action are reported, and Try again discards the response behind the error', async () => {
  const [renderError, actionError] = [new Error('render failed'), new Error('action failed')];
  let response = 'malformed';
  function ThrowingScreen() {
    const { data } = useQuery({ queryKey: [...queryKeys.community, 'example'], queryFn: () => response });
    if (data === 'malformed') throw renderError;
    return (
      <ScrollScreen title={data}>
        <Button label="Run action" onPress={() => Promise.reject(actionError)} />
      </ScrollScreen>
    );
  }
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const memory = await renderApp({ url: '/throwing', extraRoutes: { './throwing.tsx': ThrowingScreen } });

  await findHeading('We’ve hit a snag');
  consoleError.mockRestore();
  response = 'Recovered';
  await pressButton('Try again');
  expect(await findHeading('Recovered')).toBeOnTheScreen();

  await pressButton('Run action');
  await screen.findByText('Something went wrong. Please try again.');
  expect(memory.reportedErrors).toEqual([renderError, actionError]);
});
