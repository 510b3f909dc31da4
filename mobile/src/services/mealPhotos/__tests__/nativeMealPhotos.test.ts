import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { createNativeMealPhotos } from '../nativeMealPhotos.ts';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PHOTO = { jpegBase64: '/9j/' };
const mealPhotos = createNativeMealPhotos();

function createCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.create();
  return file.uri;
}

const saveAsync = jest.fn(async () => ({ uri: createCacheFile('resized.jpg'), base64: '/9j/' }));

function createPickerResult() {
  return { canceled: false, assets: [{ uri: createCacheFile('original.heic') }] };
}

beforeEach(() => {
  ImageManipulator.manipulate.mockReturnValue({
    release: jest.fn(),
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
  });
});

describe('pickPhoto', () => {
  it('encodes a JPEG of at most 1,280 px and leaves no file in the cache', async () => {
    launchImageLibraryAsync.mockResolvedValue(createPickerResult());

    expect(await mealPhotos.pickPhoto('library')).toEqual(PHOTO);
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(
      expect.stringMatching(/original\.heic$/),
      { maxWidth: 1280, maxHeight: 1280 },
    );
    expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7, base64: true });
    expect(Paths.cache.list()).toEqual([]);
  });

  it('deletes the picker’s copy when decoding fails', async () => {
    launchImageLibraryAsync.mockResolvedValue(createPickerResult());
    saveAsync.mockRejectedValueOnce(new Error('Corrupt image'));

    await expect(mealPhotos.pickPhoto('library')).rejects.toThrow('Corrupt image');
    expect(Paths.cache.list()).toEqual([]);
  });

  it('does not launch the camera without permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });

    expect(await mealPhotos.pickPhoto('camera')).toBe('denied');
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  it('reports a cancelled picker', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await mealPhotos.pickPhoto('library')).toBe('cancelled');
  });

  it('returns a pending photo once', async () => {
    getPendingResultAsync.mockResolvedValueOnce(createPickerResult());

    expect(await mealPhotos.hasPendingPhoto()).toBe(true);
    expect(await mealPhotos.pickPhoto('pending')).toEqual(PHOTO);
    expect(await mealPhotos.pickPhoto('pending')).toBe('cancelled');
  });
});

describe('storage', () => {
  it('writes the decoded bytes under the documents directory', () => {
    mealPhotos.savePhoto('account-1', 'meal.jpg', PHOTO);

    const file = new File(Paths.document, 'meal-photos', 'account-1', 'meal.jpg');
    expect(mealPhotos.findPhotoUri('account-1', 'meal.jpg')).toBe(file.uri);
    expect([...file.bytesSync()]).toEqual([0xff, 0xd8, 0xff]);
  });

  it('finds no URI for a deleted photo', () => {
    mealPhotos.savePhoto('account-2', 'meal.jpg', PHOTO);

    mealPhotos.deletePhoto('account-2', 'meal.jpg');

    expect(mealPhotos.findPhotoUri('account-2', 'meal.jpg')).toBeNull();
  });

  it('deletes the photos of one account only', async () => {
    mealPhotos.savePhoto('account-3', 'meal.jpg', PHOTO);
    mealPhotos.savePhoto('account-4', 'meal.jpg', PHOTO);

    await mealPhotos.deleteAccountPhotos('account-3');

    expect(mealPhotos.listPhotoPaths('account-3')).toEqual([]);
    expect(mealPhotos.listPhotoPaths('account-4')).toEqual(['meal.jpg']);
  });
});
