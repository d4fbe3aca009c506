/**
 * `npm run grant-role -- <phone|email> <role>`. The Admin SDK finds the project
 * through GOOGLE_CLOUD_PROJECT and GOOGLE_APPLICATION_CREDENTIALS.
 */
import { z } from 'zod';
import { grantRole } from '../functions/src/accounts/grantRole';
import { ROLES } from '../src/domain/accounts/user';

const USAGE = `Usage: npm run grant-role -- <phone|email> <${ROLES.join('|')}>`;

const argumentsSchema = z.tuple([z.string(), z.enum(ROLES)]);

async function main(): Promise<void> {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) {
    throw new Error(USAGE);
  }
  const { name, phone, role } = await grantRole(...parsedArguments.data);
  console.log(
    `${name} (${phone ?? 'no confirmed phone'}) now has the role ${role}.`,
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
