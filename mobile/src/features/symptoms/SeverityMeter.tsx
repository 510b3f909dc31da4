import { SEVERITIES } from '@evenstep/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, Row, useColors } from '../../design/index.ts';

/** Five rising bars. The text beside it names the severity. */
export function SeverityMeter({ severity }: { severity: number }): ReactNode {
  const colors = useColors();
  return (
    <Row aria-hidden align="flex-end" style={{ gap: 2 }}>
      {SEVERITIES.map((level) => (
        <View
          key={level}
          style={{
            width: 4,
            height: 4 + level * 3,
            borderRadius: RADIUS.pill,
            backgroundColor: level <= severity ? colors.primary : colors.border,
          }}
        />
      ))}
    </Row>
  );
}
