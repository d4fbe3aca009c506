import type { Callable } from './callable';

/** One idempotent step of the scheduled job. */
type MaintenanceStep = (now: number) => Promise<void>;

type AccountHook = (uid: string, now: number) => Promise<void>;

/** A feature's part in an account's life cycle. Every hook is idempotent. */
export interface AccountHooks {
  /** On suspension and on a deletion request: takes the account's content out of public view. */
  hide?: AccountHook;
  /** When a suspension is lifted: reverses `hide` where that is possible. */
  restore?: AccountHook;
  /** After a deletion request: removes or anonymises everything that identifies the account. */
  purge?: AccountHook;
}

/** What a feature contributes to the endpoints, the scheduled job and account removal. */
export interface ServerFeature {
  callables?: Callable[];
  maintenanceSteps?: Record<string, MaintenanceStep>;
  accountHooks?: AccountHooks;
}
