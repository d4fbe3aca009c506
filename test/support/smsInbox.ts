import { startSmsGateway, type SmsGateway } from '../fixtures/emulators';
import { waitUntil } from './waitUntil';

/** Runs the fake SMS gateway during each test of the file or `describe` block that calls this. */
export function setUpSmsInbox() {
  let gateway: SmsGateway;

  async function startGateway() {
    gateway = await startSmsGateway();
  }

  const stopGateway = () => gateway.stop();

  function getTexts(phone: string | null): string[] {
    return gateway.messages
      .filter(sms => sms.phone === phone)
      .map(sms => sms.text);
  }

  /** Waits for an SMS to `phone` and returns the six-digit code in the latest one. */
  function waitForCode(phone: string): Promise<string> {
    return waitUntil(() => {
      const code = getTexts(phone)
        .at(-1)
        ?.match(/\b\d{6}\b/)?.[0];
      if (!code) {
        throw new Error(`no code has been sent to ${phone}`);
      }
      return code;
    });
  }

  beforeEach(startGateway);
  afterEach(stopGateway);

  return { getTexts, waitForCode, startGateway, stopGateway };
}
