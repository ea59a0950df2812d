import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import SignIn from '@/app/sign-in';
import { getMe, requestCode, verifyCode } from '@/core/api/accounts';
import { Refusal } from '@/core/refusal';
import { holdSignIn, refreshUser, restoreSession, useSession } from '@/stores/session';

import { keychain } from './support/fakeKeychain';
import { fakeServer } from './support/fakeServer';
import { renderScreens } from './support/renderScreen';
import { signInAs, traveller } from './support/traveller';

function restartApp() {
  useSession.setState(useSession.getInitialState(), true);
  return restoreSession();
}

function refuseToken() {
  fakeServer.on(getMe, () => {
    throw new Refusal(401, 'signedOut', 'Sign in to continue');
  });
  return refreshUser();
}

beforeEach(() => fakeServer.reset());

it('signs in with a code, shows a wrong one, and keeps the token in the keychain', async () => {
  fakeServer.on(requestCode, () => ({}));
  fakeServer.on(verifyCode, ({ body }) => {
    if (body.code !== '123456') throw new Refusal(400, 'wrongCode', 'That code is not right');
    return { token: 'fresh-token', user: traveller };
  });
  renderScreens({ index: SignIn });
  fireEvent.changeText(screen.getByLabelText('Email or phone number'), traveller.contact);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '000000');
  expect(await screen.findByText('That code is not right')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), '123 456');
  await waitFor(() => expect(useSession.getState().status).toBe('signedIn'));
  expect([...keychain.items.values()]).toEqual(['fresh-token']);
});

it('still takes the code that came when sending another is refused', async () => {
  fakeServer.on(requestCode, () => ({}));
  renderScreens({ index: SignIn });
  fireEvent.changeText(screen.getByLabelText('Email or phone number'), traveller.contact);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  const sendAgain = await screen.findByRole('button', { name: 'Send again' });
  fakeServer.on(requestCode, () => Promise.reject(new Refusal(429, 'tooManyCodes', 'Too many')));
  fireEvent.press(sendAgain);
  expect(await screen.findByText('Too many')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
});

it('returns to sign-in on a 401, but not while a tour is moving', async () => {
  await signInAs();
  holdSignIn(true);
  await refuseToken();
  expect(useSession.getState().status).toBe('signedIn');
  holdSignIn(false);
  expect(useSession.getState().status).toBe('signedOut');
});

it('stays signed in when the keychain is locked, and reads the token later', async () => {
  await signInAs();
  keychain.isLocked = true;
  await restartApp();
  expect(useSession.getState()).toMatchObject({ status: 'signedIn', token: null });
  keychain.isLocked = false;
  await restoreSession();
  expect(useSession.getState().token).toBe('test-token');
});
