/** Replaces the server's `logger.error` during each test of the file or `describe` block that calls this. */
export function setUpErrorLog(): jest.Mock {
  const logError = jest.fn();
  let spy: jest.SpyInstance;

  beforeEach(() => {
    spy = jest
      .spyOn(jest.requireActual('firebase-functions/logger'), 'error')
      .mockImplementation(logError.mockClear());
  });
  afterEach(() => spy.mockRestore());

  return logError;
}
