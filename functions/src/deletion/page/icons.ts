import { html } from './html';

/** The artwork of src/assets/logo.svg, without its background. */
export const LOGO = html`<svg aria-hidden="true" viewBox="12 12 72 72">
  <path
    d="M48 14a27 27 0 0 0-27 27c0 19 27 42 27 42s27-23 27-42a27 27 0 0 0-27-27z"
    fill="#0f172a"
  />
  <g fill="none" stroke-width="4.5" stroke-linecap="round">
    <path d="M34 33q7-6 14 0t14 0M34 43q7-6 14 0t14 0" stroke="#fff" />
    <path d="M39 53q4.5-4 9 0t9 0" stroke="#ffb800" />
  </g>
</svg>`;

export const SUCCESS_ICON = html`<svg aria-hidden="true" viewBox="0 0 80 80">
  <circle cx="40" cy="40" r="40" fill="#d1fae5" />
  <path
    d="M26 41l10 10 18-21"
    fill="none"
    stroke="#047857"
    stroke-width="6"
    stroke-linecap="round"
    stroke-linejoin="round"
  />
</svg>`;
