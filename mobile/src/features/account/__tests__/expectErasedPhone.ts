import { screen, waitFor } from '@testing-library/react-native';

export async function expectErasedPhone({ services }) {
  await waitFor(() => {
    expect(services.databaseFiles.databases.size).toBe(0);
    expect(screen.getByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
  });
  expect(screen.queryByText(/still on this phone/)).toBeNull();
  expect(await services.credentialStore.readCredentials()).toBeNull();
  expect(services.sharedFiles.textByUri.size).toBe(0);
}
