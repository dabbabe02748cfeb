import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getTab(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('tab', { name, exact: true });
}
