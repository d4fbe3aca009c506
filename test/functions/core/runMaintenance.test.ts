import { runMaintenance } from '../../fixtures/maintenance';
import { setUpErrorLog } from '../../support/errorLog';

describe('a failing step', () => {
  const logError = setUpErrorLog();
  const error = new Error('expected failure');
  const failingStep = () => Promise.reject(error);

  it('rejects the run with its name after the remaining steps', async () => {
    const laterStep = jest.fn();

    await expect(
      runMaintenance(1000, { failingStep, laterStep }),
    ).rejects.toThrow('failingStep');

    expect(laterStep).toHaveBeenCalledWith(1000);
  });

  it('is logged with its error', async () => {
    await expect(runMaintenance(1000, { failingStep })).rejects.toThrow();

    expect(logError).toHaveBeenCalledWith(
      'maintenance step failingStep failed',
      error,
    );
  });
});

it('completes on an empty backend', async () => {
  await expect(runMaintenance(Date.now())).resolves.toBeUndefined();
});
