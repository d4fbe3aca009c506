import { randomUUID } from 'node:crypto';
import type { Formatter } from '../../../../src/i18n/formatter';
import { html, type Html } from './html';
import { PAGE_STYLES } from './styles';

export interface PageState {
  step: 'start' | 'code' | 'done';
  /** The values that the forms keep after a failure. */
  phone?: string;
  email?: string;
  errorMessage?: string;
}

function renderList(title: string, items: string[]): Html {
  return html`<section>
    <h2>${title}</h2>
    <ul>
      ${items.map(item => html`<li>${item}</li>`)}
    </ul>
  </section>`;
}

function renderStartStep(
  { phone = '', email = '' }: PageState,
  { t }: Formatter,
): Html {
  return html`<p>${t('deletion.summary')}</p>
    ${renderList(t('deletion.removedTitle'), t('deletion.removed', { returnObjects: true }))}
    ${renderList(t('deletion.keptTitle'), t('deletion.kept', { returnObjects: true }))}
    <section>
      <h2>${t('deletion.page.byPhone')}</h2>
      <form method="post">
        <input type="hidden" name="intent" value="requestCode" />
        <label>
          ${t('accounts.phone.label')}
          <input
            name="phone"
            type="tel"
            autocomplete="tel"
            value="${phone}"
            required
          />
        </label>
        <button>${t('accounts.phone.sendCode')}</button>
      </form>
    </section>
    <section>
      <h2>${t('deletion.page.byEmail')}</h2>
      <form method="post">
        <input type="hidden" name="intent" value="deleteWithPassword" />
        <label>
          ${t('accounts.email.label')}
          <input
            name="email"
            type="email"
            autocomplete="email"
            value="${email}"
            required
          />
        </label>
        <label>
          ${t('accounts.email.password')}
          <input
            name="password"
            type="password"
            autocomplete="current-password"
            required
          />
        </label>
        <p>${t('deletion.confirm.message')}</p>
        <button class="danger">${t('deletion.confirm.action')}</button>
      </form>
    </section>`;
}

function renderCodeStep(
  { phone = '' }: PageState,
  { t, language, formatPhone }: Formatter,
): Html {
  return html`<section>
    <h2>${t('accounts.code.title')}</h2>
    <p>${t('accounts.code.sentTo', { phone: formatPhone(phone) })}</p>
    <form method="post">
      <input type="hidden" name="intent" value="deleteWithCode" />
      <input type="hidden" name="phone" value="${phone}" />
      <input type="hidden" name="requestId" value="${randomUUID()}" />
      <label>
        ${t('accounts.code.label')}
        <input
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          required
        />
      </label>
      <p>${t('deletion.confirm.message')}</p>
      <button class="danger">${t('deletion.confirm.action')}</button>
    </form>
    <a href="?language=${language}">${t('deletion.page.restart')}</a>
  </section>`;
}

function renderDoneStep(_state: PageState, { t }: Formatter): Html {
  return html`<section>
    <h2>${t('deletion.done.title')}</h2>
    <p>${t('deletion.done.message')}</p>
  </section>`;
}

const STEP_RENDERERS = {
  start: renderStartStep,
  code: renderCodeStep,
  done: renderDoneStep,
};

export function renderPage(state: PageState, formatter: Formatter): string {
  const { t, language } = formatter;
  const otherLanguage = language === 'bn' ? 'en' : 'bn';
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t('deletion.title')} · ${t('common.appName')}</title>
        ${PAGE_STYLES}
      </head>
      <body>
        <header>
          <nav>
            <strong>${t('common.appName')}</strong>
            <a href="?language=${otherLanguage}" lang="${otherLanguage}">
              ${t(`accounts.languages.${otherLanguage}`)}
            </a>
          </nav>
        </header>
        <main>
          <h1>${t('deletion.title')}</h1>
          ${state.errorMessage ? html`<p role="alert">${state.errorMessage}</p>` : ''}
          ${STEP_RENDERERS[state.step](state, formatter)}
        </main>
      </body>
    </html>`.markup;
}
