export interface SampleContext {
  /** Sample dates are relative to this instant. */
  now: number;
}
