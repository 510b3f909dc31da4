import { formatDose, type NextDose } from '@evenstep/core';
import type { ReactNode } from 'react';
import { Banner } from '../../design/index.ts';

export function NewLevelBanner({
  nextDose: { isFirstAtLevel, next },
}: {
  nextDose: NextDose;
}): ReactNode {
  if (!isFirstAtLevel) return null;
  return (
    <Banner
      tone="info"
      message={`Your next dose is the first at a new amount: ${next.medication.name} ${formatDose(next.level.amountMg)}.`}
    />
  );
}
