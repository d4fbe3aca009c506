import { randomUUID } from 'node:crypto';
import type { Formatter } from '../../../../src/i18n/formatter';
import { html, type Html } from './html';
import type { PageState } from './pageState';

type FormState = Omit<PageState, 'step'>;

export function renderError(errorMessage: string | undefined): Html {
  return errorMessage ? html`<p role="alert">${errorMessage}</p>` : html``;
}

export function renderPhoneForm(
  { phone = '', errorMessage }: FormState,
  { t }: Formatter,
): Html {
  return html`<form method="post">
    <h2>${t('deletion.page.byPhone')}</h2>
    <p>${t('accounts.phone.hint')}</p>
    <input type="hidden" name="intent" value="requestCode" />
    <label>
      ${t('accounts.phone.label')}
      <input
        name="phone"
        type="tel"
        autocomplete="tel"
        placeholder="${t('accounts.phone.placeholder')}"
        value="${phone}"
        required
      />
    </label>
    ${renderError(errorMessage)}
    <button>${t('accounts.phone.sendCode')}</button>
  </form>`;
}

export function renderEmailForm(
  { email = '', errorMessage }: FormState,
  { t }: Formatter,
): Html {
  return html`<form method="post">
    <h2>${t('deletion.page.byEmail')}</h2>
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
    ${renderError(errorMessage)}
    <p>${t('deletion.confirm.message')}</p>
    <button class="danger">${t('deletion.confirm.action')}</button>
  </form>`;
}

export function renderCodeForm(
  { phone = '', errorMessage }: FormState,
  { t, formatPhone }: Formatter,
): Html {
  return html`<form method="post">
    <h2>${t('accounts.code.title')}</h2>
    <p>${t('accounts.code.sentTo', { phone: formatPhone(phone) })}</p>
    <input type="hidden" name="intent" value="deleteWithCode" />
    <input type="hidden" name="phone" value="${phone}" />
    <input type="hidden" name="requestId" value="${randomUUID()}" />
    <label>
      ${t('accounts.code.label')}
      <input
        name="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        autofocus
        required
      />
    </label>
    ${renderError(errorMessage)}
    <p>${t('deletion.confirm.message')}</p>
    <button class="danger">${t('deletion.confirm.action')}</button>
  </form>`;
}
