import escapeHtml from 'escape-html';
import { Router, urlencoded } from 'express';
import type { OpenIdProvider } from '../../server/test/support/openIdProvider.ts';
import { DEMO_MEMBERS, getDemoEmail } from '../demoData/members.ts';
import { renderPage } from './page.ts';

export const SIGN_IN_PAGE_PATH = '/authorize';

function renderAccountChooser(providerLabel: string): string {
  return renderPage(
    `Sign in with ${providerLabel}`,
    `<p>This local page stands in for ${providerLabel} during development.</p>
    <form method="post">
      <button name="email" value="${getDemoEmail('maya')}">
        ${DEMO_MEMBERS.maya.displayName}<small>${getDemoEmail('maya')}</small>
      </button>
    </form>
    <form method="post">
      <label for="name">Name</label><input id="name" name="name">
      <label for="email">E-mail</label><input id="email" name="email" type="email" required>
      <button class="primary">Continue</button>
    </form>
    <form method="post"><button>Cancel</button></form>`,
  );
}

function renderFormPost(callbackUrl: URL): string {
  const inputs = [...callbackUrl.searchParams].map(
    ([name, value]) => `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
  );
  return renderPage(
    'Signing in',
    `<form method="post" action="${escapeHtml(callbackUrl.origin + callbackUrl.pathname)}">${inputs.join('')}</form>
    <script>document.forms[0].submit()</script>`,
  );
}

/** Serves the sign-in page of the local OpenID Connect provider, which accepts any name and address. */
export function createSignInPageRouter(provider: OpenIdProvider): Router {
  async function buildResponseUrl(parameters: URLSearchParams, { email = '', name = '' } = {}): Promise<URL> {
    if (email === '') {
      const denial = new URLSearchParams({ error: 'access_denied', state: parameters.get('state') ?? '' });
      return new URL(`${parameters.get('redirect_uri')}?${denial}`);
    }
    const claims = { sub: email.toLowerCase(), email, email_verified: true, hd: email.split('@')[1], name };
    const responseUrl = await provider.authorize(parameters, claims);
    if (parameters.get('client_id') === 'apple') {
      responseUrl.searchParams.set('user', JSON.stringify({ name: { firstName: name } }));
    }
    return responseUrl;
  }

  return Router()
    .get(SIGN_IN_PAGE_PATH, (request, response) => {
      response.send(renderAccountChooser(request.query.client_id === 'apple' ? 'Apple' : 'Google'));
    })
    .post(SIGN_IN_PAGE_PATH, urlencoded(), async (request, response) => {
      const parameters = new URL(request.url, provider.issuer).searchParams;
      const responseUrl = await buildResponseUrl(parameters, request.body);
      if (parameters.get('response_mode') === 'form_post') response.send(renderFormPost(responseUrl));
      else response.redirect(303, responseUrl.href);
    });
}
