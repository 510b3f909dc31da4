import { renderHook } from '@testing-library/react-native';
import { useFormScroll } from '../useFormScroll.ts';

async function renderFormScroll() {
  const { scrollViewProps, contentProps } = (await renderHook(useFormScroll)).result.current;
  const scrollTo = jest.fn();
  scrollViewProps.ref.current = { scrollTo };
  contentProps.ref.current = {};
  const setViewportHeight = (height) =>
    scrollViewProps.onLayout({ nativeEvent: { layout: { height } } });
  setViewportHeight(700);

  return {
    scrollTo,
    setViewportHeight,
    setScrollOffset: (y) => scrollViewProps.onScroll({ nativeEvent: { contentOffset: { y } } }),
    activateField: ({ top, height }) =>
      contentProps.registerActiveField({
        measureLayout: (_content, onSuccess) => onSuccess(0, top, 300, height),
      }),
  };
}

it('scrolls the active field above the keyboard', async () => {
  const form = await renderFormScroll();
  form.activateField({ top: 500, height: 100 });

  form.setViewportHeight(400);

  expect(form.scrollTo.mock.calls).toEqual([[{ y: 216, animated: false }]]);
});

it('scrolls to a picker that opens below the viewport', async () => {
  const form = await renderFormScroll();

  form.activateField({ top: 600, height: 300 });

  expect(form.scrollTo).toHaveBeenCalledWith({ y: 216, animated: false });
});

it('does not scroll while the active field is visible', async () => {
  const form = await renderFormScroll();
  form.setScrollOffset(300);
  form.activateField({ top: 500, height: 100 });

  form.setViewportHeight(400);

  expect(form.scrollTo).not.toHaveBeenCalled();
});

it('does not scroll to a field that is no longer active', async () => {
  const form = await renderFormScroll();
  const unregisterField = form.activateField({ top: 500, height: 100 });
  unregisterField();

  form.setViewportHeight(400);

  expect(form.scrollTo).not.toHaveBeenCalled();
});
