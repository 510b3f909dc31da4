import { normalizeSignInCode, SIGN_IN_CODE_LENGTH, signInResponseSchema } from '@evenstep/core';
import { useState, type ReactNode } from 'react';
import { AppText, Banner, Button, TextField } from '../../design/index.ts';
import { useAsyncAction } from '../forms/index.ts';
import { StackScreen } from '../navigation/index.ts';
import { useHardwareBack } from '../navigation/useHardwareBack.ts';
import { useAuth } from '../session/index.ts';
import { usePublicApi } from './usePublicApi.ts';

interface CodeStepProps {
  email: string;
  onResend: () => Promise<void>;
  onBack: () => void;
}

export function CodeStep({ email, onResend, onBack }: CodeStepProps): ReactNode {
  const api = usePublicApi();
  const startSession = useAuth((state) => state.startSession);
  const [code, setCode] = useState('');
  const [wasResent, setWasResent] = useState(false);
  useHardwareBack(onBack);

  const verification = useAsyncAction(async (enteredCode: string) => {
    const body = { email, code: enteredCode };
    await startSession(
      await api.sendRequest({
        method: 'POST',
        path: '/auth/email/verify',
        body,
        responseSchema: signInResponseSchema,
      }),
    );
  });

  const resendRequest = useAsyncAction(async () => {
    setWasResent(false);
    await onResend();
    setCode('');
    setWasResent(true);
    verification.clearError();
  });

  function changeCode(text: string): void {
    const digits = normalizeSignInCode(text);
    if (digits === code) return;
    setCode(digits);
    verification.clearError();
    if (digits.length === SIGN_IN_CODE_LENGTH) void verification.run(digits);
  }

  return (
    <StackScreen
      title="Check your email"
      onBack={onBack}
      footer={
        <Button
          label="Sign in"
          isDisabled={code.length !== SIGN_IN_CODE_LENGTH}
          isBusy={verification.isRunning}
          onPress={() => verification.run(code)}
        />
      }
    >
      <AppText color="mutedText">
        We sent a code to <AppText variant="bodyStrong">{email}</AppText>. It works for 10 minutes.
      </AppText>
      <TextField
        label="Six-digit code"
        value={code}
        onChangeText={changeCode}
        error={verification.errorMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Banner tone="danger" message={resendRequest.errorMessage} />
      {wasResent && <Banner tone="info" message="We sent a new code. Only the newest one works." />}
      <Button
        variant="text"
        label="Send a new code"
        isBusy={resendRequest.isRunning}
        onPress={resendRequest.run}
      />
    </StackScreen>
  );
}
