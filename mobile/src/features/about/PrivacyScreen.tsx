import type { ReactNode } from 'react';
import { AppText, Card } from '../../design/index.ts';
import { StackScreen } from '../navigation/index.ts';
import { PRIVACY_SECTIONS } from './privacyPolicy.ts';

/** Needs no session: Welcome and Health Connect's permission dialog open it too. */
export function PrivacyScreen(): ReactNode {
  return (
    <StackScreen title="Privacy">
      {PRIVACY_SECTIONS.map(({ title, paragraphs }) => (
        <Card key={title}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
    </StackScreen>
  );
}
