import type { Formatter } from '../../../../src/i18n/formatter';
import { html, type Html } from './html';
import { LOGO, SUCCESS_ICON } from './icons';
import type { PageState } from './pageState';
import {
  renderCodeForm,
  renderEmailForm,
  renderError,
  renderPhoneForm,
} from './renderForms';
import { PAGE_STYLES } from './styles';

const FORM_RENDERERS = {
  phone: renderPhoneForm,
  email: renderEmailForm,
  code: renderCodeForm,
};

function renderList(title: string, items: string[]): Html {
  return html`<section>
    <h2>${title}</h2>
    <ul>
      ${items.map(item => html`<li>${item}</li>`)}
    </ul>
  </section>`;
}

function renderStep(state: PageState, formatter: Formatter): Html[] {
  const { t, language } = formatter;
  switch (state.step) {
    case 'start':
      return [
        renderError(state.errorMessage),
        html`<p>${t('deletion.summary')}</p>`,
        renderList(
          t('deletion.removedTitle'),
          t('deletion.removed', { returnObjects: true }),
        ),
        renderList(
          t('deletion.keptTitle'),
          t('deletion.kept', { returnObjects: true }),
        ),
        renderPhoneForm({}, formatter),
        renderEmailForm({}, formatter),
      ];
    case 'done':
      return [
        html`<section class="success">
          ${SUCCESS_ICON}
          <h2>${t('deletion.done.title')}</h2>
          <p>${t('deletion.done.message')}</p>
        </section>`,
      ];
    default:
      return [
        FORM_RENDERERS[state.step](state, formatter),
        html`<a href="?language=${language}"
          >${t(`deletion.page.restart.${state.step}`)}</a
        >`,
      ];
  }
}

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
            ${LOGO}
            <strong>${t('common.appName')}</strong>
            <a href="?language=${otherLanguage}" lang="${otherLanguage}">
              ${t(`accounts.languages.${otherLanguage}`)}
            </a>
          </nav>
        </header>
        <main>
          <h1>${t('deletion.title')}</h1>
          ${renderStep(state, formatter)}
        </main>
      </body>
    </html>`.markup;
}
