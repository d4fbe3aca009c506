import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { Linking } from 'react-native';
import { setUpEntryPoint } from './support/entryPoint';

process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'demo-release';
process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'release-key';

const renderRoot = setUpEntryPoint(() => require('../../index'));

it('uses the Firebase project of the build settings, without an emulator', () => {
  expect(getApp().options).toEqual({
    projectId: 'demo-release',
    apiKey: 'release-key',
  });
  expect(getAuth().emulatorConfig).toBeNull();
});

it('opens on the Home tab in Bangla', async () => {
  renderRoot();

  expect(await screen.findByRole('tab', { name: 'হোম' })).toBeSelected();
});

it('dials 999 through Linking on a first launch with no network', async () => {
  renderRoot();

  fireEvent.press(await screen.findByRole('tab', { name: 'জরুরি' }));
  fireEvent.press(await screen.findByRole('button', { name: /৯৯৯/ }));

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:999'));
});
