import { z } from 'zod';
import { AppError } from '../../../src/domain/callables/AppError';
import type { CallableContract } from '../../../src/domain/callables/contract';
import { authorizeCaller, type Access, type Callers } from './access';

export interface Callable<Response extends z.ZodType = z.ZodType> {
  contract: CallableContract;
  access: Access;
  /** Authorises `uid`, validates `payload` and runs the handler at time `now`. */
  run(
    payload: unknown,
    uid: string | null,
    now: number,
  ): Promise<z.output<Response>>;
}

export function defineCallable<
  Request extends z.ZodType,
  Response extends z.ZodType,
  Level extends Access,
>(
  contract: CallableContract<Request, Response>,
  access: Level,
  handler: (
    request: z.output<Request>,
    context: { caller: Callers[Level]; now: number },
  ) => Promise<z.input<Response>>,
): Callable<Response> {
  return {
    contract,
    access,
    async run(payload, uid, now) {
      const caller = await authorizeCaller(access, uid);
      const request = contract.request.safeParse(payload);
      if (!request.success) {
        throw new AppError(
          'common.invalidRequest',
          z.prettifyError(request.error),
        );
      }
      return contract.response.parse(
        await handler(request.data, { caller, now }),
      );
    },
  };
}
