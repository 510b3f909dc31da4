import { barcodeTextSchema, normalizeBarcode } from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Banner, Button } from '../../../design/index.ts';
import type { BarcodeScan } from '../../../services/barcodeScanner/BarcodeScanner.ts';
import { FormTextField, useAsyncAction } from '../../forms/index.ts';
import { StackScreen } from '../../navigation/index.ts';
import { useSession } from '../../session/index.ts';
import { MealFlow, type InputStepProps } from '../editor/MealFlow.tsx';
import { lookUpBarcode } from './lookUpBarcode.ts';
import { Viewfinder } from './Viewfinder.tsx';

function BarcodeStep({ onResult }: InputStepProps): ReactNode {
  const session = useSession();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(barcodeTextSchema),
    defaultValues: { barcodeText: '' },
  });
  const lookup = useAsyncAction(async (barcodes: string[]) =>
    onResult(await lookUpBarcode(session, barcodes)),
  );
  const submitTypedBarcode = handleSubmit(({ barcodes }) => lookup.run(barcodes));
  // The camera reports a code many times a second, faster than state updates.
  const lastBarcodeRef = useRef<string | null>(null);

  function handleScan({ data, type }: BarcodeScan): void {
    const barcode = normalizeBarcode(data, type);
    if (!barcode || barcode === lastBarcodeRef.current || lookup.isRunning) return;
    lastBarcodeRef.current = barcode;
    // After a failure, "Look up" retries with these digits.
    reset({ barcodeText: data });
    void lookup.run([barcode]);
  }

  const footer = (
    <>
      <Banner tone="danger" message={lookup.errorMessage} />
      <Button label="Look up" isBusy={lookup.isRunning} onPress={submitTypedBarcode} />
    </>
  );

  return (
    <StackScreen title="Scan a barcode" footer={footer}>
      <Viewfinder onScan={handleScan} />
      <FormTextField
        control={control}
        name="barcodeText"
        label="Barcode number"
        hint="Type the digits under the bars if the code won’t scan."
        inputMode="numeric"
        onSubmitEditing={() => void submitTypedBarcode()}
      />
    </StackScreen>
  );
}

export function BarcodeMealScreen(): ReactNode {
  return <MealFlow InputStep={BarcodeStep} />;
}
