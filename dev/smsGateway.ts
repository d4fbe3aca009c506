import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { EMULATOR_HOST, ports } from './emulators/environment';

export interface Sms {
  phone: string;
  text: string;
}

/** Starts the fake SMS gateway: a local SMTP server that records each message. */
export async function startSmsGateway(onSms?: (sms: Sms) => void) {
  const messages: Sms[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username }, _session, callback) =>
      callback(null, { user: username }),
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          const sms = { phone: address.replace(/@.*/, ''), text: text.trim() };
          messages.push(sms);
          onSms?.(sms);
        }
        callback();
      }, callback);
    },
  });
  await once(server.listen(ports.smsGateway, EMULATOR_HOST), 'listening');
  return {
    messages,
    stop: () => new Promise<void>(resolve => server.close(resolve)),
  };
}

export type SmsGateway = Awaited<ReturnType<typeof startSmsGateway>>;
