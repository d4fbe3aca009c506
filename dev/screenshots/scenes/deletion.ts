import { FUNCTIONS_REGION } from '../../../src/domain/callables/contract';
import type { Scene } from '../scene';

const path = 'profile/delete';

export const scenes: Scene[] = [
  { name: 'summary', path, login: 'resident' },
  {
    name: 'confirmation',
    path,
    login: 'resident',
    act: ({ press, t }) => press(t('deletion.action')),
  },
  {
    name: 'done',
    path,
    login: 'newcomer',
    async act({ page, press, t }) {
      // The request is answered here, so that the sample account is not deleted.
      await page.route(`**/${FUNCTIONS_REGION}/api`, route =>
        route.fulfill({ json: { result: {} } }),
      );
      await press(t('deletion.action'));
      await press(t('deletion.confirm.action'));
      await page.getByText(t('deletion.done.title')).waitFor();
    },
  },
];
