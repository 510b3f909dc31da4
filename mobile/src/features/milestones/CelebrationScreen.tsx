import { MILESTONE_LABELS, type MilestoneKind } from '@evenstep/core';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  Button,
  Column,
  SPACING,
  useAnnouncement,
  useColors,
} from '../../design/index.ts';
import { CelebrationBadge } from './CelebrationBadge.tsx';
import { MILESTONE_ICONS } from './milestoneIcons.ts';

// Continue can appear under the finger. The second tap of a double tap is ignored.
const CONTINUE_DELAY_MS = 500;

interface CelebrationScreenProps {
  kind: MilestoneKind;
  onContinue: () => void;
}

export function CelebrationScreen({ kind, onContinue }: CelebrationScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [mountTimeMs] = useState(() => performance.now());
  const { title, celebration } = MILESTONE_LABELS[kind];
  useAnnouncement(`Milestone reached: ${title}. ${celebration}`);

  function handleContinue(): void {
    if (performance.now() - mountTimeMs >= CONTINUE_DELAY_MS) onContinue();
  }

  return (
    <LinearGradient
      colors={[colors.softPrimary, colors.background]}
      style={{ flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar style="auto" />
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <CelebrationBadge Icon={MILESTONE_ICONS[kind]} />
        <AppText variant="bodyStrong" color="primary" align="center">
          Milestone reached
        </AppText>
        <AppText role="heading" variant="display" align="center">
          {title}
        </AppText>
        <AppText color="mutedText" align="center">
          {celebration}
        </AppText>
      </ScrollView>
      <Column style={styles.footer}>
        <Button label="Continue" onPress={handleContinue} />
      </Column>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  footer: { padding: SPACING.md },
});
