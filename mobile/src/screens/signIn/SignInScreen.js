import { PASSCODE_DIGITS } from '@outturn/domain/limits';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { ApiError } from '../../api/http';
import { Button } from '../../components/Button';
import { Input } from '../../components/Input';
import { Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { toast } from '../../components/Toasts';
import { Labelled } from '../../forms/Labelled';
import { useBackButton } from '../../hooks/useBackButton';
import { useWording } from '../../i18n/wording';
import { useRuntime, useSession } from '../../runtime';
import { fill, lettering, ruledAbove } from '../../theme';
import { Doorway } from './Doorway';

/** Runs one step of signing in at a time, and keeps why it failed. */
function useAttempt() {
  const { t, errorText } = useWording();
  const [{ busy, failed, error }, setState] = useState({});
  const attempt = (step, work) => async (value) => {
    setState({ busy: step });
    try {
      await work(value);
      setState({});
    } catch (cause) {
      setState({
        failed: step,
        error:
          cause instanceof ApiError ? (cause.details[0]?.message ?? errorText(cause)) : t('passkey.notUsed'),
      });
    }
  };
  return { attempt, busy, errorOf: (step) => (failed === step ? error : undefined) };
}

function AddressStep({ email, setEmail, onSent }) {
  const { t } = useWording();
  const { session, platform } = useRuntime();
  const { passkeys, SignInPanel } = platform;
  const hasExpired = useSession(({ expiredUserId }) => Boolean(expiredUserId));
  const { attempt, busy, errorOf } = useAttempt();

  const sendPasscode = attempt('email', () => session.requestPasscode(email).then(onSent));
  const signInWithPasskey = attempt('passkey', async () =>
    session.signIn({ passkey: await passkeys.get(await session.requestChallenge()) }),
  );

  return (
    <Doorway label={t('signIn.label')} title={t('signIn.title')} text={t('signIn.text')}>
      {hasExpired && <Notice tone="amber" text={t('signIn.expired')} />}
      <Labelled label={t('field.email')} error={errorOf('email')}>
        <Input
          label={t('field.email')}
          icon="mail-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          isInvalid={Boolean(errorOf('email'))}
          value={email}
          onChangeText={setEmail}
          onSubmitEditing={sendPasscode}
        />
      </Labelled>
      <Button kind="primary" label={t('signIn.send')} isBusy={busy === 'email'} onPress={sendPasscode} />
      {passkeys.isSupported() && (
        <>
          <Row>
            <View style={[fill, ruledAbove]} />
            <Text kind="label">{t('signIn.or')}</Text>
            <View style={[fill, ruledAbove]} />
          </Row>
          <Button
            icon="key-outline"
            label={t('signIn.withPasskey')}
            isBusy={busy === 'passkey'}
            onPress={signInWithPasskey}
          />
          {errorOf('passkey') && <Notice tone="red" text={errorOf('passkey')} />}
        </>
      )}
      {SignInPanel && <SignInPanel />}
    </Doorway>
  );
}

function PasscodeStep({ email, onBack }) {
  const { t } = useWording();
  const { session } = useRuntime();
  const [passcode, setPasscode] = useState('');
  const { attempt, busy, errorOf } = useAttempt();
  useBackButton(onBack);

  const signIn = attempt('passcode', (digits) => session.signIn({ email, passcode: digits }));
  const resend = attempt('resend', async () => {
    await session.requestPasscode(email);
    setPasscode('');
    toast.done(t('signIn.resent'));
  });

  function onChangeText(typed) {
    const digits = typed.replace(/\D/g, '').slice(0, PASSCODE_DIGITS);
    setPasscode(digits);
    if (digits.length === PASSCODE_DIGITS && digits !== passcode) signIn(digits);
  }

  return (
    <Doorway
      label={t('signIn.label')}
      title={t('signIn.checkMail')}
      text={t('signIn.sentTo', { email: email.trim(), digits: PASSCODE_DIGITS })}
    >
      <Labelled label={t('field.passcode')} error={errorOf('passcode') ?? errorOf('resend')}>
        <Input
          autoFocus
          label={t('field.passcode')}
          inputMode="numeric"
          autoComplete="one-time-code"
          isInvalid={Boolean(errorOf('passcode'))}
          value={passcode}
          onChangeText={onChangeText}
          onSubmitEditing={() => !busy && signIn(passcode)}
          style={{
            fontFamily: lettering.digits.fontFamily,
            fontSize: 24,
            letterSpacing: 8,
            textAlign: 'center',
            minHeight: 56,
          }}
        />
      </Labelled>
      <Button
        kind="primary"
        label={t('signIn.label')}
        isBusy={busy === 'passcode'}
        onPress={() => signIn(passcode)}
      />
      <Row spread wrap style={{ rowGap: 0 }}>
        <Button kind="link" label={t('signIn.otherAddress')} onPress={onBack} />
        <Button kind="link" label={t('signIn.resend')} isBusy={busy === 'resend'} onPress={resend} />
      </Row>
    </Doorway>
  );
}

export function SignInScreen() {
  const [email, setEmail] = useState('');
  const [isSent, setSent] = useState(false);
  const { platform, session } = useRuntime();
  useEffect(
    () => platform.onLink?.((link) => session.store.setState({ lastPlace: { link } })),
    [platform, session],
  );

  return isSent ? (
    <PasscodeStep email={email} onBack={() => setSent(false)} />
  ) : (
    <AddressStep email={email} setEmail={setEmail} onSent={() => setSent(true)} />
  );
}
