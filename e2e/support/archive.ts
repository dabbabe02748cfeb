import type { Page } from '@playwright/test';

export function getEntryCard(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}, `) });
}
