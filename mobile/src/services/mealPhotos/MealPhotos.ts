export interface MealPhotos {
  deleteAccountPhotos(accountId: string): Promise<void>;
}
