import { runMaintenance } from '../../fixtures/maintenance';

it('runs the remaining steps after one fails, then names the failed step', async () => {
  const laterStep = jest.fn();
  const failingStep = () => Promise.reject(new Error('expected failure'));

  await expect(
    runMaintenance(1000, { failingStep, laterStep }),
  ).rejects.toThrow('failingStep');

  expect(laterStep).toHaveBeenCalledWith(1000);
});

it('completes on an empty backend', async () => {
  await expect(runMaintenance(Date.now())).resolves.toBeUndefined();
});
