import { screen } from '@testing-library/react-native';
import { getAuth } from 'firebase/auth';
import { NativeModules } from 'react-native';
import { setUpEntryPoint } from './support/entryPoint';

jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({
  scriptURL: 'http://metro.invalid:8081/dev/index.bundle?dev=true',
});

const renderRoot = setUpEntryPoint(() => require('../../dev/index'));

it("connects to the emulators on Metro's host", () => {
  expect(getAuth().emulatorConfig).toMatchObject({
    host: 'metro.invalid',
    port: 9099,
  });
});

it('opens on the Home tab without any build setting', async () => {
  renderRoot();

  expect(await screen.findByRole('tab', { name: 'হোম' })).toBeSelected();
});
