import AsyncStorage from '@react-native-async-storage/async-storage';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { screen } from '@testing-library/react-native';
import * as Expo from 'expo';
import * as Notifications from 'expo-notifications';
import { act } from 'react';
import { Platform } from 'react-native';
import { phone, resetPhone } from './community-phone';
import { system } from './notifications-double';
import {
  answerAlert,
  dialogText,
  launchAsNewUser,
  openFromMenu,
  press,
  relaunch,
  type,
  wait,
} from './phone';

jest.mock('axios', () => require('./community-phone').axiosToDouble(jest.requireActual('axios')));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-secure-store', () => require('./community-phone').secureStore);
jest.mock('expo-file-system', () => require('./community-phone').fileSystem);
jest.mock('expo-image-picker', () => require('./community-phone').imagePicker);
jest.mock('expo-image-manipulator', () => require('./community-phone').imageManipulator);
jest.mock('expo-notifications', () => ({
  ...require('./notifications-double').notificationsDouble,
  getDevicePushTokenAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices() {}, signOut() {}, signIn: jest.fn() },
}));

beforeEach(() => {
  resetPhone();
  jest.clearAllMocks();
  Expo.isRunningInExpoGo.mockReturnValue(false);
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'device' });
});

const hasButton = (name) => Boolean(screen.queryByRole('button', { name }));
const routesCalled = () => phone.backend.calls.map(({ route }) => route);
const pushFor = (postId) => ({ identifier: `push-${postId}`, content: { data: { postId } } });

async function submitSignIn() {
  await type('Email', 'member@example.com');
  await type('Password', 'a long password');
  await press('Sign in');
}

async function signIn(permission) {
  await launchAsNewUser(permission);
  await openFromMenu('Community');
  await submitSignIn();
  await screen.findByLabelText('New post');
  await wait();
}

describe('the session token', () => {
  test('lives only in the secure store, and outlasts a restart', async () => {
    await signIn();
    const [token] = phone.secrets.values();
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(token).toBe('session-token');
    expect(JSON.stringify(stored)).not.toContain(token);
    await relaunch();
    await openFromMenu('Community');
    expect(await screen.findByLabelText('New post')).toBeOnTheScreen();
  });

  test('is erased and revoked on the first run after a reinstall', async () => {
    await signIn();
    screen.unmount();
    await AsyncStorage.clear();
    await launchAsNewUser();
    await wait();
    expect(phone.secrets.size).toBe(0);
    expect(routesCalled().at(-1)).toBe('POST /auth/sign-out');
  });

  test('is erased by a 401', async () => {
    await signIn();
    phone.backend.mode = 'expired';
    await press('Refresh');
    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
    expect(phone.secrets.size).toBe(0);
  });

  test.each([
    ['a minute later', () => wait(60_000)],
    ['at the next start', relaunch],
  ])('is revoked %s, after a sign-out with the backend down', async (_when, carryOn) => {
    await signIn();
    phone.backend.mode = 'down';
    await press('Back');
    await openFromMenu('Settings');
    await press('Sign out');
    await wait();
    expect(hasButton('Sign out')).toBe(false);
    expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);

    Object.assign(phone.backend, { mode: 'up', calls: [] });
    await carryOn();
    await wait(180_000);
    expect(routesCalled()).toEqual(['POST /auth/sign-out']);
    expect(phone.secrets.size).toBe(0);
  });
});

describe('a session that expires', () => {
  async function expire() {
    phone.backend.mode = 'expired';
    await wait(10_000);
    phone.backend.mode = 'up';
  }

  test('is explained also after a restart, until the member signs in again', async () => {
    await signIn();
    await press('Back');
    await expire();
    await relaunch();
    await openFromMenu('Community');
    expect(await screen.findByText(/Your session has expired/)).toBeOnTheScreen();
    await submitSignIn();
    await press('Back');
    await openFromMenu('Settings');
    await press('Sign out');
    await relaunch();
    await openFromMenu('Community');
    await screen.findByLabelText('Password');
    expect(screen.queryByText(/Your session has expired/)).toBeNull();
  });

  test('keeps a comment though the member leaves the post, until they discard it', async () => {
    phone.backend.addPost({ id: 'post', text: 'Week one' });
    await signIn();
    await press('Comments (0)');
    await type('Comment', 'So far so good');
    await expire();
    await press('Back');
    await submitSignIn();
    await press('Comments (0)');
    expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('So far so good');
    await press('Back');
    await answerAlert('Leave');
    await press('Comments (0)');
    expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('');
  });
});

test('a network’s own sign-in page is being offline, and the post is sent once later', async () => {
  await signIn();
  await type('New post', 'Week one');
  phone.backend.mode = 'portal';
  await press('Post');
  await press('Refresh');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  phone.backend.mode = 'up';
  await press('Retry post');
  await wait();
  expect(phone.backend.posts).toMatchObject([
    { text: 'Week one', id: expect.stringMatching(/^\w{8}-\w{4}-4\w{3}-[89ab]\w{3}-\w{12}$/) },
  ]);
});

describe('deleting the account', () => {
  async function deleteAccount(mode) {
    await signIn();
    await press('Back');
    await openFromMenu('Settings');
    await press('Delete account');
    phone.backend.mode = mode;
    await answerAlert('Delete my account');
    await wait();
  }

  test('says that it worked', async () => {
    await deleteAccount('up');
    expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
  });

  test('says that it failed when the session has just expired', async () => {
    await deleteAccount('expired');
    expect(dialogText()).toMatch(/^Could not delete your account Your session has expired/);
    expect(screen.queryByText('Your account was deleted')).toBeNull();
  });
});

describe('Google', () => {
  afterEach(() => delete process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID);

  async function continueWithGoogle(answer) {
    process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'client';
    GoogleSignin.signIn.mockResolvedValue(answer);
    await launchAsNewUser();
    await openFromMenu('Community');
    await press('Continue with Google');
    await answerAlert('Accept the rules');
    await wait();
  }

  test('signs in with its ID token', async () => {
    await continueWithGoogle({ type: 'success', data: { idToken: 'id-token' } });
    expect(phone.backend.calls).toContainEqual({
      route: 'POST /auth/google',
      body: { idToken: 'id-token' },
    });
    expect(await screen.findByLabelText('New post')).toBeOnTheScreen();
  });

  test('can be cancelled with no error', async () => {
    await continueWithGoogle({ type: 'cancelled', data: null });
    expect(routesCalled()).toEqual(['GET /health']);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('is not tried in Expo Go, which lacks its native module', async () => {
    Expo.isRunningInExpoGo.mockReturnValue(true);
    process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'client';
    await launchAsNewUser();
    await openFromMenu('Community');
    await press('Continue with Google');
    expect(screen.getByRole('alert')).toHaveTextContent(/does not work in Expo Go/);
    expect(GoogleSignin.configure).not.toHaveBeenCalled();
  });

  test('says so where the operator has not set it up', async () => {
    await launchAsNewUser();
    await openFromMenu('Community');
    await press('Continue with Google');
    expect(screen.getByRole('alert')).toHaveTextContent(/not set up/);
  });
});

describe('photos', () => {
  test.each(['Add photo', 'Take photo'])(
    '%s keeps a small JPEG through a failed post and a cleared cache',
    async (source) => {
      await signIn();
      await press(source);
      await type('New post', 'Week one');
      phone.backend.mode = 'down';
      await press('Post');
      expect([...phone.files]).toEqual([
        [expect.stringMatching(/^documents/), { format: 'jpeg', width: 1280 }],
      ]);

      phone.backend.mode = 'up';
      await relaunch();
      await openFromMenu('Community');
      await press('Retry post');
      await wait();
      expect(phone.backend.posts).toMatchObject([{ text: 'Week one', photoPath: '/media/photo' }]);
      expect(phone.files.size).toBe(0);
    },
  );

  test('the camera is hidden once the system will not ask again, and the library never', async () => {
    await signIn();
    phone.answerToPrompts = 'denied';
    const refusals = Platform.OS === 'android' ? 2 : 1;
    for (let refusal = 0; refusal < refusals; refusal++) {
      await press('Take photo');
      await wait();
    }
    expect(hasButton('Take photo')).toBe(false);
    await press('Add photo');
    await wait();
    expect(hasButton('Remove photo')).toBe(true);
  });

  test('a photo needs no words, also when it is retried', async () => {
    await signIn();
    await press('Add photo');
    phone.backend.mode = 'down';
    await press('Post');
    phone.backend.mode = 'up';
    await press('Retry post');
    await wait();
    expect(phone.backend.posts).toMatchObject([{ text: '', photoPath: '/media/photo' }]);
  });
});

describe('pushes', () => {
  beforeEach(() => phone.backend.addPost({ id: 'post', text: 'Week one' }));

  test('go to the system token, and a tap opens the post', async () => {
    await signIn();
    expect(phone.backend.devices).toEqual([{ platform: Platform.OS, token: 'device' }]);
    await act(async () => system.tap(pushFor('post')));
    expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
  });

  test('open the post from a cold start, once', async () => {
    await signIn();
    const request = pushFor('post');
    system.lastResponse = { notification: { request } };
    await relaunch();
    await act(async () => system.tap(request));
    expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
    await press('Back');
    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  test('are collected while the app runs, even where the system gives no token', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Not in Expo Go'));
    await signIn();
    expect(phone.backend.devices).toMatchObject([{ platform: 'local' }]);
    phone.backend.pushes.push({ id: 'push', postId: 'post', body: 'Reader commented.' });
    await wait(10_000);
    await press('Open');
    expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
  });

  test('go to a local token while another member holds this device’s own', async () => {
    phone.backend.heldTokens = ['device'];
    await signIn();
    await relaunch();
    await wait();
    const [first] = phone.backend.devices;
    expect(phone.backend.devices).toEqual([{ ...first, platform: 'local' }, first]);

    phone.backend.heldTokens.push(first.token);
    await relaunch();
    await wait();
    expect(phone.backend.devices).toHaveLength(3);
    expect(phone.backend.devices[2].token).not.toBe(first.token);
  });

  test.each([
    ['Allow reminders', false],
    ['Not now', true],
  ])(
    'that were relayed wait in the feed, and after “%s” show a message: %s',
    async (permission, shows) => {
      await signIn(permission);
      const relayedAt = new Date().toISOString();
      phone.backend.pushes.push({
        id: 'push',
        postId: 'post',
        body: 'Reader commented.',
        relayedAt,
      });
      await wait(10_000);
      expect([hasButton(/Reader commented/), hasButton('Open')]).toEqual([true, shows]);
    },
  );

  test('wait through a restart, until their post is opened', async () => {
    await signIn();
    phone.backend.pushes.push({ id: 'push', postId: 'post', body: 'Reader commented.' });
    await wait(11_000);
    await wait(30_000);
    expect(hasButton('Open')).toBe(false);
    await relaunch();
    await openFromMenu('Community');
    await press(/Reader commented/);
    await screen.findByText('No comments yet');
    await wait();
    expect(phone.backend.pushes).toEqual([]);
    await press('Back');
    expect(hasButton(/Reader commented/)).toBe(false);
  });
});
