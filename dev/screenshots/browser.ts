import { chromium, type Browser } from 'playwright-core';
import { findExecutable, SetupError } from '../processes/prerequisites';

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    findExecutable(['chromium', 'chromium-browser', 'google-chrome']);
  if (!executablePath) {
    throw new SetupError(
      '"chromium" is not on PATH. Install Chromium or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}
