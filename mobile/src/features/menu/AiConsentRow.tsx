import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Banner, Column, IconTile, Row, SPACING, SwitchRow } from '../../design/index.ts';
import { useAiConsent } from '../ai/useAiConsent.ts';
import { useAsyncAction } from '../forms/index.ts';

export function AiConsentRow(): ReactNode {
  const { hasAiConsent, requestAiConsent, withdrawAiConsent } = useAiConsent();
  const consentChange = useAsyncAction((isGiven: boolean) =>
    isGiven ? requestAiConsent() : withdrawAiConsent(),
  );

  return (
    <Column gap="none" style={consentChange.errorMessage !== null && { paddingBottom: SPACING.sm }}>
      <Row>
        <IconTile Icon={Sparkles} />
        <Column grow>
          <SwitchRow
            title="AI features"
            subtitle="Meal and workout drafts"
            value={hasAiConsent}
            onChange={consentChange.run}
          />
        </Column>
      </Row>
      <Banner tone="warning" message={consentChange.errorMessage} />
    </Column>
  );
}
