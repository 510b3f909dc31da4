import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { Banner, Button, Caption, Card, Column, EmptyState } from '../../../design/index.ts';
import { StackScreen, useDiscardGuard } from '../../navigation/index.ts';
import { CameraDeniedBanner } from '../CameraDeniedBanner.tsx';
import { MealFlow, type InputStepProps } from '../editor/MealFlow.tsx';
import { UnsavedMealImage } from '../photos/MealImage.tsx';
import { RecognitionFooter } from './RecognitionFooter.tsx';
import { useMealRecognition } from './useMealRecognition.ts';
import { usePhotoPicker } from './usePhotoPicker.ts';

function PhotoStep({ onResult }: InputStepProps): ReactNode {
  const recognition = useMealRecognition(onResult);
  const { photo, ...picker } = usePhotoPicker(recognition.clearError);
  const isBusy = picker.isRunning || recognition.isRunning;
  useDiscardGuard(photo !== null);

  const footer = photo && (
    <RecognitionFooter
      recognition={recognition}
      onSubmit={() => recognition.run(photo)}
      onEnterManually={() => onResult({ method: 'photo', foods: [], photo })}
    />
  );

  return (
    <StackScreen title="Meal photo" footer={footer}>
      {photo ? (
        <UnsavedMealImage photo={photo} />
      ) : (
        <Card>
          <EmptyState
            Icon={Camera}
            title="Show the whole plate"
            message="A photo from above, in good light, gives the best estimate."
          />
        </Card>
      )}
      {picker.isCameraDenied && (
        <CameraDeniedBanner alternative="choose a photo you already have" />
      )}
      <Banner tone="danger" message={picker.errorMessage} />
      <Column>
        <Button
          variant={photo ? 'outlined' : 'filled'}
          label={photo ? 'Take another photo' : 'Take a photo'}
          Icon={Camera}
          isDisabled={isBusy}
          onPress={() => picker.run('camera')}
        />
        <Button
          variant="outlined"
          label="Choose from library"
          Icon={Images}
          isDisabled={isBusy}
          onPress={() => picker.run('library')}
        />
      </Column>
      <Caption align="center">
        The photo is sent without its location. Evenstep saves it only on this phone.
      </Caption>
    </StackScreen>
  );
}

export function PhotoMealScreen(): ReactNode {
  return <MealFlow InputStep={PhotoStep} />;
}
