import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Banner, Button } from '../../../design/index.ts';
import type { AsyncAction } from '../../forms/index.ts';

interface RecognitionFooterProps {
  recognition: Pick<AsyncAction<[]>, 'isRunning' | 'errorMessage'>;
  onSubmit: () => unknown;
  onEnterManually: () => void;
}

export function RecognitionFooter({
  recognition: { isRunning, errorMessage },
  onSubmit,
  onEnterManually,
}: RecognitionFooterProps): ReactNode {
  return (
    <>
      <Banner
        tone="danger"
        message={errorMessage}
        action={{ label: 'Enter it manually', onPress: onEnterManually }}
      />
      <Button
        label={isRunning ? 'Estimating…' : 'Estimate nutrition'}
        Icon={Sparkles}
        isBusy={isRunning}
        onPress={onSubmit}
      />
    </>
  );
}
