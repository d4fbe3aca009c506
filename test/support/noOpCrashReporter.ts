import type { CrashReporter } from '../../src/platform/types';

export const noOpCrashReporter: CrashReporter = { recordError() {} };
