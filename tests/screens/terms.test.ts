import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { dropPostResponses, pressButton } from './support/phone-events';
import { createTestPhone, renderApp } from './support/render-app';
import { backend, server } from './support/test-server';

const NO_CONSENTS = {
  terms: false,
  privacy: false,
  isAge14OrOver: false,
  location: false,
  marketing: false,
};

async function openAsBasicMember(path: string, columns = {}) {
  const user = await backend.createTestUser(server, { memberLevel: 'basic', ...columns });
  const phone = await createTestPhone(user);
  await renderApp(phone, path);
  return { user, phone };
}

async function pressCheckbox(name: string) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

async function submitPhone(phoneNumber = '01012345678') {
  await userEvent.paste(await screen.findByLabelText('Name'), '김가득');
  await userEvent.paste(screen.getByLabelText('Mobile number'), phoneNumber);
  await pressButton('Send code');
}

async function enterSentCode() {
  const input = await screen.findByLabelText('Verification code');
  await userEvent.paste(input, server.smsGateway.messages[0].text.match(/\d{6}/)[0]);
}

async function enterWrongCode() {
  const input = await screen.findByLabelText('Verification code');
  await userEvent.paste(
    input,
    server.smsGateway.messages[0].text.includes('000000') ? '111111' : '000000',
  );
}

describe('consent', () => {
  it('saves the required consents without the optional ones, and goes back', async () => {
    const { user } = await openAsBasicMember('/consent', { consents: NO_CONSENTS });

    await pressCheckbox('Required, Terms of service');
    await pressCheckbox('Required, Privacy policy');
    await pressCheckbox('Required, I am 14 or older');
    await pressButton('Agree and continue');

    await screen.findByRole('tab', { name: 'Home' });
    expect((await user.api.get('/me')).body.consents).toEqual({
      terms: true,
      privacy: true,
      isAge14OrOver: true,
      location: false,
      marketing: false,
    });
  });

  it('refuses to continue without a required consent', async () => {
    const { phone } = await openAsBasicMember('/terms', { consents: NO_CONSENTS });
    await pressCheckbox('Agree to all');

    await pressCheckbox('Required, I am 14 or older');
    await pressButton('Agree and continue');

    expect(await screen.findByText(/Agree to the three required items/)).toBeOnTheScreen();
    expect(phone.requestLog).not.toContain('PUT /me/consents');
  });

  it('keeps the checked consents while a document is read', async () => {
    await openAsBasicMember('/terms', { consents: NO_CONSENTS });
    await pressCheckbox('Agree to all');

    await pressButton('Read: Privacy policy');
    await screen.findByText('1. What we collect, and why');
    await pressButton('Back');

    expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(6);
  });

  it('leaves a basic member without consents after Skip', async () => {
    const { user } = await openAsBasicMember('/terms', { consents: NO_CONSENTS });
    await pressCheckbox('Agree to all');

    await pressButton('Skip');

    await screen.findByRole('tab', { name: 'Home' });
    expect((await user.api.get('/me')).body).toMatchObject({
      memberLevel: 'basic',
      consents: NO_CONSENTS,
    });
  });
});

describe('sending a code', () => {
  it('rejects a landline number beside its field', async () => {
    await openAsBasicMember('/verify');

    await submitPhone('02-123-4567');

    expect(await screen.findByText(/Enter a Korean mobile number/)).toBeOnTheScreen();
  });

  it('announces a field error to screen readers', async () => {
    await openAsBasicMember('/verify');
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await submitPhone('02-123-4567');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        expect.stringMatching(/Enter a Korean mobile number/),
      ),
    );
  });

  it('keeps the form when the SMS gateway fails', async () => {
    server.smsGateway.isAvailable = false;
    await openAsBasicMember('/verify');

    await submitPhone('+82 10 1234 5678');

    expect(await screen.findByText(/We couldn't send the text/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('010-1234-5678');
  });

  it('counts down to the expiry and to the resend', async () => {
    await openAsBasicMember('/verify');

    await submitPhone();

    expect(await screen.findByRole('timer')).toHaveTextContent(/^[45]:\d\d$/);
    expect(screen.getByRole('button', { name: /^Resend in 0:\d\d$/ })).toBeDisabled();
  });

  it('states the delay when a second code is requested too early', async () => {
    await openAsBasicMember('/verify');
    await submitPhone();

    await pressButton('Change number');
    await pressButton('Send code');

    expect(await screen.findByText(/another code in \d+ seconds/)).toBeOnTheScreen();
  });
});

describe('confirming a code', () => {
  it('makes a full member and returns to the screen that opened verification', async () => {
    await openAsBasicMember('/account');
    await pressButton('Verify identity');
    await submitPhone('01012345678');

    await enterSentCode();
    await pressButton('Continue');

    expect(await screen.findByText('Full member')).toBeOnTheScreen();
    expect(screen.getByText('010-****-5678')).toBeOnTheScreen();
  });

  it('shows success when the response to a correct code is lost', async () => {
    const { phone } = await openAsBasicMember('/verify');
    dropPostResponses(phone, '/verify/confirm');
    await submitPhone();

    await enterSentCode();

    expect(await screen.findByText("You're a full member")).toBeOnTheScreen();
  });

  it('accepts the whole message pasted as the code', async () => {
    await openAsBasicMember('/verify');
    await submitPhone();
    const input = await screen.findByLabelText('Verification code');

    await userEvent.paste(input, server.smsGateway.messages[0].text);

    expect(await screen.findByText("You're a full member")).toBeOnTheScreen();
  });

  it('counts the remaining attempts down to a locked code', async () => {
    await openAsBasicMember('/verify');
    await submitPhone();

    for (const expectedAttempts of ['4 tries', '3 tries', '2 tries', '1 try']) {
      await enterWrongCode();
      await screen.findByText(`Wrong code. ${expectedAttempts} left.`);
      await pressButton('Enter it again');
    }
    await enterWrongCode();

    expect(await screen.findByText(/Too many wrong tries/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Verification code')).toBeDisabled();
  });

  it('replaces an expired code with a resent one', async () => {
    await openAsBasicMember('/verify');
    await submitPhone();
    await screen.findByRole('timer');
    server.clock.advanceSeconds(5 * 60);
    await enterSentCode();
    await screen.findByText(/This code has expired/);

    await pressButton('Resend code');
    await screen.findByText('We sent a new code.');
    await enterSentCode();

    expect(await screen.findByText("You're a full member")).toBeOnTheScreen();
  });

  it('names the provider of the account that has the number', async () => {
    await backend.createTestUser(server, { provider: 'naver', phone: '01012345678' });
    await openAsBasicMember('/verify');
    await submitPhone('01012345678');

    await enterSentCode();

    expect(await screen.findByText(/an account that signs in with Naver/)).toBeOnTheScreen();
  });
});
