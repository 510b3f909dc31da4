import { inspect } from 'node:util';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { createNativeCrashReporter } from '../nativeCrashReporter.ts';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const originalHandler = ErrorUtils.getGlobalHandler();
const crashlyticsHandler = jest.fn();
const logError = jest.spyOn(console, 'error');

function throwError(): never {
  throw new Error('No Firebase App has been created');
}

beforeEach(() => {
  jest.resetAllMocks();
  logError.mockImplementation(() => {});
  jest
    .mocked(getCrashlytics)
    .mockImplementation(() => ErrorUtils.setGlobalHandler(crashlyticsHandler));
});
afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

function getUploadedError(error: unknown) {
  createNativeCrashReporter({ hasFirebase: true }).recordError(error);
  return jest.mocked(recordError).mock.lastCall[1];
}

describe('the native crash reporter', () => {
  it('uploads the type and the frames of a Hermes error', () => {
    const frames =
      '    at saveWeight (address at index.android.bundle:1:5210)\n    at apply (native)';
    const error = Object.assign(new TypeError('86.7 kg'), {
      stack: `TypeError: 86.7 kg\n${frames}`,
    });

    const { message, stack } = getUploadedError(error);

    expect({ message, stack }).toEqual({ message: 'TypeError', stack: `TypeError\n${frames}` });
  });

  it.each([
    ['a message that looks like a frame', new Error('Note:\n    at Wegovy clinic 10:30:00')],
    ['a cause', new Error('Failed', { cause: new Error('Wegovy') })],
    ['a property', Object.assign(new Error(), { config: { data: 'Wegovy' } })],
    ['a name', Object.assign(new Error(), { name: 'Wegovy 0.25' })],
    ['a thrown string', 'Wegovy'],
    ['a thrown record', { name: 'Wegovy' }],
  ])('uploads no data from %s', (_description, error) => {
    expect(inspect(getUploadedError(error), { showHidden: true })).not.toContain('Wegovy');
  });

  it('redacts an uncaught error before the handler of Crashlytics receives it', () => {
    createNativeCrashReporter({ hasFirebase: true });

    ErrorUtils.getGlobalHandler()(new RangeError('86.7 kg'), true);

    expect(crashlyticsHandler).toHaveBeenCalledWith(
      expect.objectContaining({ message: 'RangeError' }),
      true,
    );
  });

  it('redacts an uncaught error in a build without Firebase', () => {
    const systemHandler = jest.fn();
    ErrorUtils.setGlobalHandler(systemHandler);
    createNativeCrashReporter({ hasFirebase: false });

    ErrorUtils.getGlobalHandler()(new RangeError('86.7 kg'), true);

    expect(systemHandler.mock.lastCall[0].message).toBe('RangeError');
  });

  it('writes to the device log in a build without Firebase', () => {
    createNativeCrashReporter({ hasFirebase: false }).recordError(new TypeError('86.7 kg'));

    expect(getCrashlytics).not.toHaveBeenCalled();
    expect(logError).toHaveBeenCalledWith(expect.objectContaining({ message: 'TypeError' }));
  });

  it.each([
    ['getCrashlytics', getCrashlytics],
    ['recordError', recordError],
  ])('logs a failure of %s and does not throw', (_name, libraryFunction) => {
    jest.mocked(libraryFunction).mockImplementation(throwError);

    createNativeCrashReporter({ hasFirebase: true }).recordError(new TypeError());

    expect(logError).toHaveBeenCalledWith(expect.objectContaining({ message: 'Error' }));
  });
});
