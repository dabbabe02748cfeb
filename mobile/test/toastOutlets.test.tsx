import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';
import { useToast } from '../components/ui/ToastProvider';
import { renderApp } from './support/renderApp';

const MESSAGE = 'Saved.';

function SheetScreen() {
  const showToast = useToast();
  const [isVisible, setIsVisible] = useState(true);
  return (
    <Sheet title="Example" isVisible={isVisible} onClose={() => setIsVisible(false)}>
      <Button label="Save" onPress={() => showToast({ message: MESSAGE, tone: 'error' })} />
    </Sheet>
  );
}

test('a toast shows once: inside an open sheet, and outside it after the sheet closes', async () => {
  await renderApp({ url: '/sheet', extraRoutes: { './sheet.tsx': SheetScreen } });
  const sheet = within(screen.UNSAFE_getByType(SheetScreen));

  await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Save' })));
  expect(screen.getAllByText(MESSAGE)).toHaveLength(1);
  expect(sheet.getByText(MESSAGE)).toBeOnTheScreen();

  await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Close' })));
  expect(screen.getAllByText(MESSAGE)).toHaveLength(1);
  expect(sheet.queryByText(MESSAGE)).toBeNull();
});
