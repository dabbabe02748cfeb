import escapeHtml from 'escape-html';

const STYLE_SHEET = `
  * { box-sizing: border-box }
  body { margin: 0; font: 500 16px/1.45 Roboto, system-ui, sans-serif; color: #0b0b14; background: #fff }
  main { max-width: 560px; margin: auto; padding: 32px 20px; display: grid; gap: 12px; overflow-wrap: anywhere }
  h1, h2, p { margin: 0 } h1 { font-size: 28px; font-weight: 800 } h2 { font-size: 16px }
  p, small, summary { color: #475569; font-size: 14px }
  article, form { display: grid; gap: 8px }
  article { border: 2px solid #d5d9ea; border-radius: 16px; padding: 16px }
  code { font-size: 32px; font-weight: 800; letter-spacing: 6px; color: #7e22ce; user-select: all }
  pre { white-space: pre-wrap; font: inherit }
  label { font-size: 13px; font-weight: 700; margin-top: 8px }
  input, button { font: inherit; min-height: 52px; padding: 8px 16px; border-radius: 16px; width: 100% }
  input, button { border: 2px solid #d5d9ea; background: #eef0f8; color: inherit }
  button { cursor: pointer; font-weight: 700; text-align: left } button small { display: block; font-weight: 500 }
  button.primary { background: #7e22ce; border-color: #7e22ce; color: #fff; text-align: center }`;

/** Wraps `bodyHtml`, in which the caller has escaped all text, in the page layout of the stand-ins. */
export function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html><html lang="en-GB"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1"><link rel="icon" href="data:,">
    <title>${escapeHtml(title)}</title><style>${STYLE_SHEET}</style>
    <main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main></html>`;
}
