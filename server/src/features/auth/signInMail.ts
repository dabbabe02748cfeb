import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@hemlore/contract';
import type { MailMessage } from '../../mail/mailer.ts';

const INSTRUCTION = `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once.`;
const SAFETY_NOTE = 'Didn’t ask for a code? You can ignore this e-mail: nobody can sign in without it.';

/** Uses tables and inline styles, which mail clients render consistently, and loads no remote content. */
function renderHtml(code: string): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Your Hemlore sign-in code</title>
</head>
<body style="margin:0;background:#F4F1F8">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
    style="background:#F4F1F8;color:#15121C;font-family:Roboto,'Helvetica Neue',Arial,sans-serif">
    <tr><td align="center" style="padding:32px 16px">
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px">
        <tr><td style="padding:28px 28px 14px;background:#7A22CE;border-radius:20px 20px 0 0">
          <div style="padding-bottom:20px;border-bottom:2px dashed #D9BCFA;color:#FFFFFF;font-size:28px;font-weight:900">
            Hemlore
          </div>
        </td></tr>
        <tr><td style="padding:28px;background:#FFFFFF;border-radius:0 0 20px 20px">
          <h1 style="margin:0 0 8px;font-size:22px;font-weight:900">Your sign-in code</h1>
          <p style="margin:0 0 24px;color:#57526A;font-size:16px;line-height:24px">${INSTRUCTION}</p>
          <div style="padding:18px 0 18px 8px;background:#F3EAFD;border-radius:14px;color:#5E16A3;font-size:36px;
            font-weight:900;letter-spacing:8px;text-align:center">${code}</div>
        </td></tr>
        <tr><td align="center" style="padding:20px 28px;color:#57526A;font-size:13px;line-height:20px">
          ${SAFETY_NOTE}
        </td></tr>
      </table>
    </td></tr>
  </table>
</body>
</html>`;
}

export function createSignInMail(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Hemlore sign-in code`,
    text: `Your Hemlore sign-in code is ${code}\n\n${INSTRUCTION}\n\n${SAFETY_NOTE}\n`,
    html: renderHtml(code),
  };
}
