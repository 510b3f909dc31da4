import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import {
  AppText,
  Caption,
  Column,
  Row,
  SPACING,
  Touchable,
  useColors,
} from '../../design/index.ts';
import { useAsyncAction } from '../forms/index.ts';
import type { Source } from './sources.ts';

export function SourceRow({ title, explanation, citation, url }: Source): ReactNode {
  const colors = useColors();
  const openLink = useAsyncAction(() => Linking.openURL(url));

  return (
    <Column gap="none" style={{ paddingTop: SPACING.sm + SPACING.xs }}>
      <AppText variant="bodyStrong">{title}</AppText>
      <Caption>{explanation}</Caption>
      <Touchable role="link" label={citation} onPress={() => void openLink.run()}>
        <Row gap="xs">
          <AppText variant="captionStrong" color="primary">
            {citation}
          </AppText>
          <ExternalLink size={14} color={colors.primary} />
        </Row>
      </Touchable>
      {openLink.errorMessage ? (
        <Caption selectable role="alert" color="danger" style={{ paddingBottom: SPACING.sm }}>
          The link didn’t open. Its address is {url}
        </Caption>
      ) : null}
    </Column>
  );
}
