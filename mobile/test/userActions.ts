import { fireEvent, screen } from '@testing-library/react-native';
import type { TestServer } from './testServer.ts';

type Name = string | RegExp;

export async function pressButton(name: Name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function openTab(name: Name) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

/** Presses a chip or another option that has the radio or checkbox role. */
export async function selectOption(name: Name) {
  await fireEvent.press(await screen.findByRole(/^(radio|checkbox)$/, { name }));
}

export async function setSwitch(name: Name, isOn: boolean) {
  await fireEvent(await screen.findByRole('switch', { name }), 'valueChange', isOn);
}

export async function enterText(label: Name, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the picker of the field named `label`, selects `isoDateTime` and closes the picker. */
export async function pickDateTime(label: string, isoDateTime: string) {
  const fieldName = new RegExp(`^${label}, `);
  await pressButton(fieldName);
  await fireEvent(screen.getByTestId(`${label} picker`), 'change', new Date(isoDateTime));
  await pressButton(fieldName);
}

export async function signInThroughScreens(server: TestServer, email: string) {
  await pressButton('Continue with email');
  await enterText('Email', email);
  await pressButton('Send code');
  await screen.findByLabelText('Six-digit code');
  await enterText('Six-digit code', await server.getSignInCode(email.trim().toLowerCase()));
}
