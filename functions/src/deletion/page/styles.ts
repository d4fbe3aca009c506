import { html } from './html';

/** Follows src/config/theme.ts, which server code does not import. */
export const PAGE_STYLES = html`<style>
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    background: #f8fafc;
    color: #0f172a;
    font:
      1rem/1.5 'Noto Sans Bengali',
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    background: #ffb800;
  }
  nav,
  main {
    max-width: 40rem;
    margin: auto;
    padding: 0.5rem 1rem;
  }
  nav {
    display: flex;
    align-items: center;
    gap: 0.375rem;
  }
  nav svg {
    width: 2rem;
  }
  nav a {
    margin-left: auto;
  }
  nav strong,
  h1 {
    font-size: 1.5rem;
  }
  h2 {
    margin: 0;
    font-size: 1.125rem;
  }
  a {
    display: inline-block;
    padding: 0.75rem 0;
    color: inherit;
    font-weight: 600;
  }
  main a {
    color: #b45309;
  }
  section,
  form {
    margin: 1rem 0;
    padding: 1rem;
    border: 1px solid #e2e8f0;
    border-radius: 1rem;
    background: #fff;
  }
  p,
  ul {
    margin: 0.5rem 0;
    color: #475569;
  }
  ul {
    padding-left: 1.25rem;
  }
  [role='alert'] {
    padding: 0.75rem;
    border: 1px solid #fecaca;
    border-radius: 0.75rem;
    background: #fef2f2;
    color: #b91c1c;
  }
  .success {
    padding: 2rem 1rem;
    text-align: center;
  }
  .success svg {
    width: 5rem;
    margin-bottom: 0.5rem;
  }
  label {
    display: block;
    margin-top: 0.75rem;
    font-weight: 600;
  }
  input,
  button {
    width: 100%;
    min-height: 3.25rem;
    margin-top: 0.375rem;
    padding: 0.5rem 0.875rem;
    border: 1px solid #cbd5e1;
    border-radius: 0.75rem;
    color: inherit;
    font: inherit;
    font-weight: 400;
  }
  button {
    margin-top: 1rem;
    border: 0;
    background: #ffb800;
    font-weight: 600;
    cursor: pointer;
  }
  button.danger {
    background: #dc2626;
    color: #fff;
  }
</style>`;
