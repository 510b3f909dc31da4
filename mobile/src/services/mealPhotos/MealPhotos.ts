/** A resized JPEG without metadata. It is only in memory until `savePhoto`. */
export interface MealPhoto {
  jpegBase64: string;
}

/** `pending` is the photo that `hasPendingPhoto` found; it can be picked once. */
export type PhotoSource = 'camera' | 'library' | 'pending';

export interface MealPhotoPicker {
  pickPhoto(source: PhotoSource): Promise<MealPhoto | 'cancelled' | 'denied'>;
  /** Returns whether the picker delivered a photo after Android had destroyed the activity. */
  hasPendingPhoto(): Promise<boolean>;
}

/** `photoPath` is a file name in the account's directory. */
export interface MealPhotos extends MealPhotoPicker {
  /** Synchronous, so that no cleanup runs between this write and that of the meal. */
  savePhoto(accountId: string, photoPath: string, photo: MealPhoto): void;
  /** Returns null when the file is not on this phone. */
  findPhotoUri(accountId: string, photoPath: string): string | null;
  listPhotoPaths(accountId: string): string[];
  deletePhoto(accountId: string, photoPath: string): void;
  deleteAccountPhotos(accountId: string): Promise<void>;
}
