import { REFERRAL_REWARD_DAYS, REFERRAL_WINDOW_DAYS } from '@evenstep/core';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Gift from 'lucide-react-native/icons/gift';
import ShareIcon from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { Share, StyleSheet } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  Caption,
  Card,
  CardHeader,
  Column,
  RADIUS,
  Row,
  SPACING,
  useAnnouncement,
  useColors,
} from '../../design/index.ts';
import { useAsyncAction } from '../forms/index.ts';
import { useAccount } from '../session/index.ts';

function formatInvitation(referralCode: string): string {
  return `Try the Evenstep app. Enter my code ${referralCode} in your first ${REFERRAL_WINDOW_DAYS} days, and we both get ${REFERRAL_REWARD_DAYS} days of Pro.`;
}

export function OwnCodeCard(): ReactNode {
  const colors = useColors();
  const { referralCode } = useAccount();
  const [isCopied, setIsCopied] = useState(false);
  const copyAction = useAsyncAction(async () => setIsCopied(await setStringAsync(referralCode)));
  const shareAction = useAsyncAction(() =>
    Share.share({ message: formatInvitation(referralCode) }),
  );
  useAnnouncement(isCopied ? 'Code copied' : null);

  return (
    <Card>
      <CardHeader title={`${REFERRAL_REWARD_DAYS} days of Pro each`} Icon={Gift} />
      <AppText color="mutedText">For you and for every friend who joins with your code.</AppText>
      <Column
        accessible
        aria-label={`Your code: ${[...referralCode].join(' ')}`}
        align="center"
        gap="none"
        style={[styles.codeBox, { backgroundColor: colors.softPrimary }]}
      >
        <Caption>Your code</Caption>
        <AppText selectable variant="display" maxFontSizeMultiplier={1.15} style={styles.code}>
          {referralCode}
        </AppText>
      </Column>
      <Row wrap>
        <Button
          grow
          variant="outlined"
          label={isCopied ? 'Copied' : 'Copy'}
          Icon={isCopied ? Check : Copy}
          onPress={copyAction.run}
        />
        <Button grow label="Share" Icon={ShareIcon} onPress={shareAction.run} />
      </Row>
      <Banner tone="danger" message={copyAction.errorMessage ?? shareAction.errorMessage} />
      <Caption>
        With a subscription, the free days follow your paid time. They don’t delay a charge.
      </Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  codeBox: { paddingVertical: SPACING.md, borderRadius: RADIUS.banner },
  code: { letterSpacing: 2 },
});
