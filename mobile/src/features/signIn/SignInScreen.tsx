import { useState, type ReactNode } from 'react';
import { CodeStep } from './CodeStep.tsx';
import { EmailStep } from './EmailStep.tsx';
import { usePublicApi } from './usePublicApi.ts';

export function SignInScreen(): ReactNode {
  const api = usePublicApi();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function requestCode(address: string): Promise<void> {
    await api.sendRequest({
      method: 'POST',
      path: '/auth/email/request',
      body: { email: address },
    });
    setEmail(address);
    setIsCodeSent(true);
  }

  if (!isCodeSent) return <EmailStep initialEmail={email} onSubmit={requestCode} />;
  return (
    <CodeStep
      email={email}
      onResend={() => requestCode(email)}
      onBack={() => setIsCodeSent(false)}
    />
  );
}
