import { act, screen } from '@testing-library/react-native';
import { pressButton } from './userActions.ts';

/** Waits for a milestone's overlay and for its double tap guard, and presses Continue. */
export async function dismissCelebration(title: string) {
  await screen.findByRole('heading', { name: title });
  await act(() => new Promise((resolve) => setTimeout(resolve, 550)));
  await pressButton('Continue');
}
