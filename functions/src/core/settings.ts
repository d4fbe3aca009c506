import { z } from 'zod';

/** Secret Manager entries. A function that sends SMS or hashes a phone lists them in `secrets`. */
export const SECRETS = ['SMTP_PASSWORD', 'HASH_KEY'];

const dailyBudgetSchema = z.coerce.number().int().min(0);

const smsBudgetsSchema = z.object({
  SMS_BUDGET_KNOWN_NUMBERS: dailyBudgetSchema.default(2000),
  SMS_BUDGET_NEW_NUMBERS: dailyBudgetSchema.default(1000),
  SMS_BUDGET_NOTIFICATIONS: dailyBudgetSchema.default(2000),
});

const gatewaySchema = z.object({
  SMTP_HOST: z.string().min(1),
  SMTP_PORT: z.coerce.number().int().default(587),
  SMTP_REQUIRE_TLS: z.stringbool().default(true),
  SMTP_USER: z.string().min(1),
  SMTP_PASSWORD: z.string().min(1),
  SMS_SENDER_ADDRESS: z.email(),
  /** The gateway's address for a recipient, with `{phone}` for the 11-digit number. */
  SMS_RECIPIENT_TEMPLATE: z.string().includes('{phone}'),
});

const authApiSchema = z.object({
  /** The project's web API key, with which the deletion page checks a password. */
  AUTH_API_KEY: z.string().min(1),
  AUTH_API_URL: z.url().default('https://identitytoolkit.googleapis.com'),
});

const hashKeySchema = z.object({ HASH_KEY: z.string().min(32) });

export function readSmsBudgets() {
  return smsBudgetsSchema.parse(process.env);
}

export function readGatewaySettings() {
  return gatewaySchema.parse(process.env);
}

export function readAuthApiSettings() {
  return authApiSchema.parse(process.env);
}

export function readHashKey(): string {
  return hashKeySchema.parse(process.env).HASH_KEY;
}
