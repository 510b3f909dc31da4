import { UNIT_SYSTEM_LABELS } from '@evenstep/core';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { ListRow, toChipOptions } from '../../design/index.ts';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useProfile, useUpdateProfile } from '../session/index.ts';

export function UnitsRow(): ReactNode {
  const { unitSystem } = useProfile();
  const updateProfile = useUpdateProfile();
  const dialogs = useDialogs();

  async function chooseUnits(): Promise<void> {
    const choice = await dialogs.requestChoice({
      title: 'Units',
      message: 'Choose how weight and height are shown.',
      choices: [
        { label: 'Cancel', value: unitSystem, style: 'cancel' },
        ...toChipOptions(UNIT_SYSTEM_LABELS),
      ],
    });
    if (choice && choice !== unitSystem) updateProfile({ unitSystem: choice });
  }

  return (
    <ListRow
      Icon={Ruler}
      title="Units"
      value={UNIT_SYSTEM_LABELS[unitSystem]}
      onPress={chooseUnits}
    />
  );
}
