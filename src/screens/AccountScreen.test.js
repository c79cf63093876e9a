import { act, fireEvent, screen } from '@testing-library/react-native';
import { FAKE_MAIL_CODE } from '../../test/createFakeApiServer';
import { createTestServices } from '../../test/createTestServices';
import { openTab, pressButton, renderApp } from '../../test/renderApp';
import { createOtherRider, signInTestRider, TEST_PASSWORD } from '../../test/signInTestRider';
import { storeRouteRide } from '../../test/storeRouteRide';
import { ApiError } from '../api/ApiError';

const EMAIL = 'rider@example.com';
const NEW_PASSWORD = 'battery staple';

let services;

const openAccount = mode => renderApp({ services, route: 'Account', params: { mode } });

async function fillForm(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, value));
  }
}

async function submitForm(valuesByLabel, buttonName) {
  await fillForm(valuesByLabel);
  await pressButton(buttonName);
}

async function confirmAddress(apiClient) {
  await apiClient.setEmail({ email: EMAIL, password: TEST_PASSWORD });
  await apiClient.confirmEmail({ code: FAKE_MAIL_CODE });
}

async function expectSignedInAs(handle) {
  await openTab('Settings');
  expect(await screen.findByText(`Signed in as ${handle}`)).toBeOnTheScreen();
}

beforeEach(() => {
  services = createTestServices();
});

describe('signing up', () => {
  it('creates an account without an address, and closes the screen', async () => {
    await openAccount('signUp');

    await submitForm({ Handle: ' rider_one ', Password: TEST_PASSWORD }, 'Create account');

    await expectSignedInAs('rider_one');
    expect((await services.apiClient.getAccount()).email).toBeNull();
  });

  it('goes on to confirm the address when one is given', async () => {
    await openAccount('signUp');
    await submitForm(
      { Handle: 'rider_one', Password: TEST_PASSWORD, 'Email address (optional)': EMAIL },
      'Create account',
    );

    await submitForm({ 'Code from the email': FAKE_MAIL_CODE }, 'Confirm');

    expect(await screen.findByText(/^Confirmed/)).toBeOnTheScreen();
  });

  it('shows an error for each invalid field, and sends nothing', async () => {
    await openAccount('signUp');

    await submitForm(
      { Handle: 'a b', Password: '1234567', 'Email address (optional)': 'rider' },
      'Create account',
    );

    expect(screen.getByText(/^Use 3 to 20 characters/)).toBeOnTheScreen();
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
    expect(services.apiClient.sentOperations).toEqual([]);
  });

  it("shows the server's message in place of the hint of the field it names", async () => {
    await createOtherRider(services, 'rider_one');
    await openAccount('signUp');

    await submitForm({ Handle: 'rider_one', Password: TEST_PASSWORD }, 'Create account');

    expect(await screen.findByText('That handle is taken.')).toBeOnTheScreen();
    expect(screen.queryByText(/Friends find you by it/)).toBeNull();
  });

  it("keeps the text, and applies the new mode's rules and hints, on a switch", async () => {
    await openAccount('signIn');
    await fillForm({ Handle: 'rider_one', Password: 'short' });
    expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');

    fireEvent.press(screen.getByRole('radio', { name: 'I am new' }));
    await pressButton('Create account');

    expect(screen.getByLabelText('Handle')).toHaveDisplayValue('rider_one');
    expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'new-password');
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });
});

describe('signing in', () => {
  const credentials = { Handle: 'rider_one', Password: TEST_PASSWORD };

  beforeEach(async () => {
    await confirmAddress((await createOtherRider(services, 'rider_one')).apiClient);
    await openAccount('signIn');
  });

  it("submits from the keyboard's action key", async () => {
    await fillForm(credentials);

    await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));

    await expectSignedInAs('rider_one');
  });

  it('ignores an invalid address left in the sign-up form', async () => {
    fireEvent.press(screen.getByRole('radio', { name: 'I am new' }));
    await fillForm({ 'Email address (optional)': 'rider' });
    fireEvent.press(screen.getByRole('radio', { name: 'I have an account' }));

    await submitForm(credentials, 'Sign in');

    await expectSignedInAs('rider_one');
  });

  it('hides the password until asked', async () => {
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it("shows the server's message for a wrong password", async () => {
    await submitForm({ ...credentials, Password: 'wrong' }, 'Sign in');

    expect(await screen.findByText('The handle or the password is wrong.')).toBeOnTheScreen();
  });

  it('needs a connection, and queues nothing', async () => {
    await act(async () => services.connectivity.setOnline(false));

    await submitForm(credentials, 'Sign in');
    await act(async () => services.connectivity.setOnline(true));

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(services.apiClient.sentOperations).toEqual([]);
  });

  it('sends the same values on Retry after a timeout', async () => {
    services.apiClient.setFailure('timeout');
    await submitForm(credentials, 'Sign in');

    services.apiClient.setFailure(null);
    await pressButton('Retry');

    await expectSignedInAs('rider_one');
  });

  describe('with a forgotten password', () => {
    const submitCode = code =>
      submitForm(
        { 'Code from the email': code, 'New password': NEW_PASSWORD },
        'Set password and sign in',
      );

    beforeEach(async () => {
      await submitForm({ Handle: 'rider_one' }, 'Forgot your password?');
      await pressButton('Send code');
    });

    it('signs in with the new password', async () => {
      await submitCode(FAKE_MAIL_CODE);

      await expectSignedInAs('rider_one');
      expect(services.apiClient.sentOperations).toContain('requestPasswordReset');
    });

    it('keeps the new password after a wrong code', async () => {
      await submitCode('WRONG');

      expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
      expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
    });

    it('says that the password changed when only the sign-in after it fails', async () => {
      jest.spyOn(services.apiClient, 'signIn').mockRejectedValue(new ApiError('timeout'));

      await submitCode(FAKE_MAIL_CODE);

      expect(await screen.findByText(/^Your password is changed/)).toBeOnTheScreen();
      expect(screen.getByLabelText('Handle')).toHaveDisplayValue('rider_one');
    });
  });
});

describe('signed in', () => {
  beforeEach(async () => {
    await signInTestRider(services);
    await storeRouteRide(services.rideStore);
  });

  it('changes a confirmed address, and asks for the code of the new one', async () => {
    await confirmAddress(services.apiClient);
    await openAccount();
    await pressButton(new RegExp(EMAIL));

    await submitForm(
      { 'Email address': 'new@example.com', 'Your password': TEST_PASSWORD },
      'Send code',
    );

    expect(await screen.findByText(/code for new@example.com/)).toBeOnTheScreen();
  });

  it('stays signed in when the password for a new address is wrong', async () => {
    await openAccount();
    await pressButton(/Add an email address/);

    await submitForm({ 'Email address': EMAIL, 'Your password': 'wrong' }, 'Send code');

    expect(await screen.findByText('The password is wrong.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  it('signs out offline', async () => {
    services.connectivity.setOnline(false);
    await openAccount();
    await screen.findByText('Needs a connection');
    await pressButton('Sign out');

    await act(async () =>
      fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)),
    );

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
    expect(await services.tokenStore.read()).toBeNull();
  });

  it('deletes the account and, as it says, keeps the rides', async () => {
    await openAccount();
    await pressButton('Delete account');
    expect(screen.getByText('The rides on this phone stay.')).toBeOnTheScreen();

    await pressButton('Delete');

    expect(await screen.findByText(/^Your account is deleted/)).toBeOnTheScreen();
    expect(await services.rideStore.listRides()).toHaveLength(1);
    await expect(
      services.apiClient.signIn({ handle: 'rider_one', password: TEST_PASSWORD }),
    ).rejects.toMatchObject({ code: 'invalid_credentials' });
  });

  it('deletes the account on Retry after a timeout', async () => {
    await openAccount();
    await pressButton('Delete account');
    services.apiClient.setFailure('timeout');
    await pressButton('Delete');
    await screen.findByText('The server took too long');

    services.apiClient.setFailure(null);
    await pressButton('Retry');

    expect(await screen.findByText(/^Your account is deleted/)).toBeOnTheScreen();
  });

  it('reports a 401 on deletion as a sign-out, and not as a deletion', async () => {
    await openAccount();
    await pressButton('Delete account');
    services.apiClient.setFailure('unauthorized');

    await pressButton('Delete');

    expect(await screen.findByText('You are signed out')).toBeOnTheScreen();
    expect(screen.queryByText(/^Your account is deleted/)).toBeNull();
  });
});
