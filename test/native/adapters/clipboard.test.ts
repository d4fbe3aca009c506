import Clipboard from '@react-native-clipboard/clipboard';
import { clipboard } from '../../../src/platform/native/clipboard';

it('copies text to the system clipboard', () => {
  clipboard.copyText('01000000001');

  expect(Clipboard.setString).toHaveBeenCalledWith('01000000001');
});
