import {
  findUntrackedLevels,
  formatDose,
  type TreatmentHistory,
  type UntrackedLevels,
} from '@evenstep/core';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { AppText, Divider } from '../../design/index.ts';
import { FormDateField } from '../forms/index.ts';
import { EarlierLevelFields } from './EarlierLevelFields.tsx';
import { EditScreen } from './EditScreen.tsx';
import { StartWeightFields } from './StartWeightFields.tsx';
import { useEarlierHistoryForm } from './useEarlierHistoryForm.ts';
import { useTreatmentHistory } from './useTreatmentHistory.ts';

interface StartedEarlierFormProps {
  history: TreatmentHistory;
  untracked: UntrackedLevels;
}

function StartedEarlierForm({ history, untracked }: StartedEarlierFormProps): ReactNode {
  const { medication, lastLevel, lastLevelBounds } = untracked;
  const { form, getWrites } = useEarlierHistoryForm(history, untracked);
  const [lastLevelDate, earlierLevels] = useWatch({
    control: form.control,
    name: ['lastLevelDate', 'earlierLevels'],
  });
  const firstDate = earlierLevels.reduce(
    (date, { startDate }) => (startDate < date ? startDate : date),
    lastLevelDate,
  );

  return (
    <EditScreen title="I started earlier" form={form} getWrites={getWrites}>
      <AppText color="mutedText">
        Add what you took before you used Evenstep. Rough dates are fine. That time shows as not
        tracked and doesn’t affect your streak.
      </AppText>
      <FormDateField
        control={form.control}
        name="lastLevelDate"
        label={`Started ${medication.name} ${formatDose(lastLevel.amountMg)} on`}
        {...lastLevelBounds}
      />
      <EarlierLevelFields productId={medication.productId} firstDate={firstDate} />
      <Divider />
      <StartWeightFields firstDate={firstDate} />
    </EditScreen>
  );
}

export function StartedEarlierScreen(): ReactNode {
  const history = useTreatmentHistory();
  const [untracked] = useState(() => findUntrackedLevels(history));
  if (!untracked) return <Redirect href="/" />;
  return <StartedEarlierForm history={history} untracked={untracked} />;
}
