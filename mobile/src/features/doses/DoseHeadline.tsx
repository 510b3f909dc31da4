import { formatDose } from '@evenstep/core';
import type { ReactNode } from 'react';
import { AppText, Row } from '../../design/index.ts';

export function DoseHeadline({
  amountMg,
  detail,
}: {
  amountMg: number;
  detail: string;
}): ReactNode {
  return (
    <Row wrap accessible align="baseline" style={{ rowGap: 0 }}>
      <AppText
        variant="display"
        maxFontSizeMultiplier={1.5}
        style={{ fontSize: 34, lineHeight: 42 }}
      >
        {formatDose(amountMg)}
      </AppText>
      <AppText color="mutedText">{detail}</AppText>
    </Row>
  );
}
