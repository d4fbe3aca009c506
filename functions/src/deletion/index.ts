import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../../../src/domain/text/language';
import { createLanguageFormatter } from '../../../src/i18n/formatter';
import { SECRETS } from '../core/settings';
import type { PageState } from './page/pageState';
import { renderPage } from './page/renderPage';
import { submitForm } from './page/submitForm';

const ALLOWED_METHODS = ['GET', 'HEAD', 'POST'];

const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

const languageSchema = z.enum(LANGUAGES).catch(DEFAULT_LANGUAGE);

/** The web page that deletes an account without the app, as the app stores require. */
export const deleteAccountPage = onRequest(
  { invoker: 'public', secrets: SECRETS },
  async (request, response) => {
    if (!ALLOWED_METHODS.includes(request.method)) {
      response.set('Allow', ALLOWED_METHODS.join(', ')).sendStatus(405);
      return;
    }
    const formatter = createLanguageFormatter(
      languageSchema.parse(request.query.language),
    );
    const state: PageState =
      request.method === 'POST'
        ? await submitForm(request.body, formatter, Date.now())
        : { step: 'start' };
    response
      .status(state.errorMessage ? 400 : 200)
      .set(PAGE_HEADERS)
      .send(renderPage(state, formatter));
  },
);
