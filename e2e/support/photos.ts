import type { FileChooser, Locator, Page } from '@playwright/test';
import { generatePhoto } from '../../server/test/support/photos.ts';

/** Clicks `trigger` and answers the file chooser with `files`, by default one generated JPEG. */
export async function choosePhotos(page: Page, trigger: Locator, files?: Parameters<FileChooser['setFiles']>[0]) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
  await fileChooser.setFiles(files ?? { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await generatePhoto() });
}
