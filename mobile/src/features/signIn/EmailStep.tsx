import { emailCodeRequestSchema } from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { AppText, Banner, Button } from '../../design/index.ts';
import { FormTextField, useAsyncAction } from '../forms/index.ts';
import { StackScreen } from '../navigation/index.ts';

interface EmailStepProps {
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailStep({ initialEmail, onSubmit }: EmailStepProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(emailCodeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const codeRequest = useAsyncAction(onSubmit);
  const submitEmail = form.handleSubmit(({ email }) => codeRequest.run(email));

  return (
    <StackScreen
      title="Sign in or sign up"
      footer={<Button label="Send code" isBusy={codeRequest.isRunning} onPress={submitEmail} />}
    >
      <AppText color="mutedText">
        We’ll email you a six-digit code. There is no password to remember.
      </AppText>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => void submitEmail()}
      />
      <Banner tone="danger" message={codeRequest.errorMessage} />
    </StackScreen>
  );
}
