import { z } from 'zod';
import { createTextSchema } from '../records/index.ts';

/** The base64 length of a 3 MB file. The phone's resized photos are far smaller. */
export const MAX_MEAL_PHOTO_BASE64_LENGTH = 4_000_000;
const MAX_MEAL_DESCRIPTION_LENGTH = 1000;

/** The body of `POST /ai/meal-photo`. */
export const mealPhotoRequestSchema = z.object({
  jpegBase64: z
    .string()
    .min(1, 'Choose a photo.')
    .max(MAX_MEAL_PHOTO_BASE64_LENGTH, 'This photo is too large. Choose another one.'),
});
export type MealPhotoRequest = z.infer<typeof mealPhotoRequestSchema>;

/** The body of `POST /ai/meal-text`. */
export const mealTextRequestSchema = z.object({
  description: createTextSchema(MAX_MEAL_DESCRIPTION_LENGTH).min(1, 'Describe what you ate.'),
});
export type MealTextRequest = z.infer<typeof mealTextRequestSchema>;

/** The response of both routes. It has no range limits, because the editor flags such values. */
export const mealDraftSchema = z.object({
  items: z.array(
    z.object({
      name: z.string(),
      grams: z.number(),
      kcal: z.number(),
      proteinG: z.number(),
      carbsG: z.number(),
      fatG: z.number(),
    }),
  ),
});
export type MealDraft = z.infer<typeof mealDraftSchema>;
