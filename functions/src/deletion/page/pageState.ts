export interface PageState {
  /** `start` has the phone and email forms. After a failure, the failed form is a step of its own. */
  step: 'start' | 'phone' | 'email' | 'code' | 'done';
  /** The values that the forms keep after a failure. */
  phone?: string;
  email?: string;
  errorMessage?: string;
}
