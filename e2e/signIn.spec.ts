import { randomUUID } from 'node:crypto';
import { choosePhotos, expect, expectNoAxeViolations, test } from './support/index.ts';

test.use({ timezoneId: 'Asia/Tokyo' });

test('a new user signs in by e-mailed code and sets up a profile', async ({
  page,
  server,
  createMember,
  readSignInCode,
}) => {
  const handle = `ines_${randomUUID().slice(0, 8)}`;
  const email = `${handle}@example.com`;
  const otherMember = await createMember();
  const emailField = page.getByRole('textbox', { name: 'E-mail' });
  const handleField = page.getByRole('textbox', { name: 'Handle' });
  const submitButton = page.getByRole('button', { name: 'Open my closet' });

  await page.goto('/settings');
  await emailField.fill('ines');
  await emailField.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Enter a valid e-mail address.');
  await expectNoAxeViolations(page);
  await emailField.fill(` ${email.toUpperCase()} `);
  await page.getByRole('button', { name: 'Send me a code' }).click();

  const code = await readSignInCode(email);
  await expect(page.getByRole('textbox', { name: 'Sign-in code' })).toBeFocused();
  await expectNoAxeViolations(page);
  await page.keyboard.insertText(` ${code.slice(0, 3)} ${code.slice(3)} `);

  await submitButton.click();
  await expect(page.getByRole('alert')).toHaveText(['Enter a display name.', 'Use 3–20 characters.']);
  await page.getByRole('textbox', { name: 'Display name' }).fill('Inès K.');
  await handleField.fill('ines k');
  await expect(page.getByRole('alert')).toHaveText(['Use only letters, digits and _.']);
  await handleField.fill(otherMember.user.handle!.toUpperCase());
  await expect(page.getByRole('alert')).toHaveText([/is taken\. Try another\./]);
  await submitButton.click();
  await expect(page.getByRole('alert')).toHaveText(['That handle is taken.']);
  await handleField.fill(`@${handle}`);
  await expect(page.getByText(`@${handle} is available.`)).toBeVisible();

  await page.getByRole('button', { name: 'Add a photo' }).click();
  await choosePhotos(page, page.getByRole('button', { name: 'Choose from library' }));
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Private' })).toBeChecked();
  await page.getByRole('radio', { name: 'Public' }).click();

  await page.getByRole('button', { name: 'Community Rules' }).click();
  await expect(page.getByRole('heading', { name: 'Be kind' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expectNoAxeViolations(page);
  await submitButton.click();

  await expect(page.getByRole('heading', { name: 'My Closet' })).toBeVisible();
  const { rows } = await server.pool.query(
    'SELECT handle, display_name, default_visibility, time_zone, avatar_key FROM users WHERE email = $1',
    [email],
  );
  expect(rows).toEqual([
    {
      handle,
      display_name: 'Inès K.',
      default_visibility: 'public',
      time_zone: 'Asia/Tokyo',
      avatar_key: expect.any(String),
    },
  ]);
});

test('sign-in keeps the form while offline, rejects a wrong code and resends', async ({
  page,
  device,
  createMember,
  readSignInCode,
}) => {
  const { email } = (await createMember()).user;
  const emailField = page.getByRole('textbox', { name: 'E-mail' });
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });

  await page.goto('/');
  await emailField.fill(email);
  await device.goOffline();
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('alert')).toHaveText("You're offline.");
  await expect(emailField).toHaveValue(email);
  await device.goOnline();
  await page.getByRole('button', { name: 'Send me a code' }).click();

  await expect(codeField).toBeFocused();
  await codeField.fill((await readSignInCode(email)) === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');
  await expect(codeField).toHaveValue('');

  await page.getByRole('button', { name: 'Resend code' }).click();
  await expect(page.getByText('That code is wrong or has expired.')).toBeHidden();
  const resentCode = await readSignInCode(email);
  await device.goOffline();
  await codeField.fill(resentCode);
  await expect(page.getByText("You're offline.")).toBeVisible();
  await expect(codeField).toHaveValue(resentCode);
  await device.goOnline();
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'My Closet' })).toBeVisible();
});
