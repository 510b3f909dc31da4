import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Sheet, TextField, TextInputContext } from '../index.ts';

// Metro compiles the library from its source. The other tests use its mock.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

it('accepts typed text in the library’s own sheet and input', async () => {
  // Reanimated warns about each dependency array that the library passes.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const onChangeText = jest.fn();
  await render(
    <Sheet title="Log dose" canSwipeToClose onClose={jest.fn()}>
      <TextInputContext value={BottomSheetTextInput}>
        <TextField label="Note" onChangeText={onChangeText} />
      </TextInputContext>
    </Sheet>,
  );

  await userEvent.type(screen.getByLabelText('Note'), 'Pen');

  expect(onChangeText).toHaveBeenLastCalledWith('Pen');
});
