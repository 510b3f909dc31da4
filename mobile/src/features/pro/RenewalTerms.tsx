import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Banner, Button, Caption, Column, Row } from '../../design/index.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useAsyncAction } from '../forms/index.ts';
import { STORE_DETAILS } from './storeDetails.ts';

export function RenewalTerms(): ReactNode {
  const { name, accountName, termsUrl } = STORE_DETAILS[useServices().billing.store];
  const termsLink = useAsyncAction(() => Linking.openURL(termsUrl));
  return (
    <Column gap="none">
      <Caption align="center">
        Billed to your {accountName}. Pro renews automatically unless you cancel in {name} at least
        24 hours before the trial or period ends. Your records stay yours if Pro ends.
      </Caption>
      <Row wrap gap="lg" justify="center" style={{ rowGap: 0 }}>
        <Button variant="text" label="Terms of use" onPress={termsLink.run} />
        <Button variant="text" label="Privacy" onPress={() => router.navigate('/privacy')} />
      </Row>
      <Banner tone="danger" message={termsLink.errorMessage} />
    </Column>
  );
}
