export { expect } from '@playwright/test';
export type { Member } from '../../dev/api/member.ts';
export { expectNoAxeViolations } from './accessibility.ts';
export type { Device } from './device.ts';
export { test } from './fixtures.ts';
export { getButton, getTab } from './locators.ts';
export { choosePhotos } from './photos.ts';
export { saveScreenshot } from './screenshots.ts';
export { createTapCounter } from './taps.ts';
