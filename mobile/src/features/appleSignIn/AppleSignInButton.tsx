import type { ReactNode } from 'react';
import { Banner, Button } from '../../design/index.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useAsyncAction } from '../forms/index.ts';
import { useAuth } from '../session/index.ts';
import { signInWithApple } from './signInWithApple.ts';

export function AppleSignInButton(): ReactNode {
  const services = useServices();
  const startSession = useAuth((state) => state.startSession);
  const signIn = useAsyncAction(async () => {
    const response = await signInWithApple(services);
    if (response) await startSession(response);
  });

  const { isAvailable, Button: SystemButton } = services.appleSignIn;
  if (!isAvailable) return null;
  return (
    <>
      {signIn.isRunning ? (
        <Button variant="outlined" label="Signing in" isBusy onPress={signIn.run} />
      ) : (
        <SystemButton onPress={() => void signIn.run()} />
      )}
      <Banner tone="danger" message={signIn.errorMessage} />
    </>
  );
}
