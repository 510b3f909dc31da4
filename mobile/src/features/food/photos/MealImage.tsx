import { Image } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Caption, RADIUS } from '../../../design/index.ts';
import type { MealPhoto } from '../../../services/mealPhotos/MealPhotos.ts';
import { useServices } from '../../../services/ServicesContext.ts';
import { useSession } from '../../session/index.ts';

// A disk cache would keep a copy of the photo after its meal is deleted.
const CACHE_POLICY = 'memory';

function usePhotoUri(photoPath: string): string | null {
  const { mealPhotos } = useServices();
  const { accountId } = useSession();
  return useMemo(
    () => mealPhotos.findPhotoUri(accountId, photoPath),
    [mealPhotos, accountId, photoPath],
  );
}

function LargeImage({ uri }: { uri: string }): ReactNode {
  return (
    <Image
      accessible
      accessibilityLabel="Photo of the meal"
      source={{ uri }}
      cachePolicy={CACHE_POLICY}
      style={styles.large}
    />
  );
}

export function UnsavedMealImage({ photo }: { photo: MealPhoto }): ReactNode {
  return <LargeImage uri={`data:image/jpeg;base64,${photo.jpegBase64}`} />;
}

export function SavedMealImage({ photoPath }: { photoPath: string }): ReactNode {
  const uri = usePhotoUri(photoPath);
  if (!uri) return <Caption>This meal’s photo isn’t on this phone. Photos aren’t synced.</Caption>;
  return <LargeImage uri={uri} />;
}

export function MealThumbnail({ photoPath }: { photoPath: string }): ReactNode {
  const uri = usePhotoUri(photoPath);
  if (!uri) return null;
  return <Image source={{ uri }} cachePolicy={CACHE_POLICY} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  large: { width: '100%', aspectRatio: 16 / 10, borderRadius: RADIUS.card },
  thumbnail: { width: 44, height: 44, borderRadius: RADIUS.input },
});
