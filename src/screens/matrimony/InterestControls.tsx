import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconText } from '../../components/IconText';
import { Column, Row } from '../../components/Layout';
import type { Member } from '../../domain/matrimony/contracts';
import { useFormatter } from '../../i18n/useFormatter';
import { CallButton } from '../common/CallButton';
import { InterestButton } from './InterestButton';

/** At the default text size. With less room, the button moves below the hint. */
const MIN_HINT_WIDTH = 115;

/** The state of the interest between the user and `member`, with its next step. */
export function InterestControls({ member }: { member: Member }) {
  const { t, formatPhone } = useFormatter();
  const flexBasis = MIN_HINT_WIDTH * useWindowDimensions().fontScale;
  const statusText = t(`matrimony.relationships.${member.relationship}`);

  switch (member.relationship) {
    case 'none':
      return (
        <Row wrap justify="flex-end">
          <View style={[styles.hint, { flexBasis }]}>
            <IconText
              icon="lock-closed"
              variant="caption"
              color="textCaption"
              text={statusText}
            />
          </View>
          <InterestButton member={member} action="send" />
        </Row>
      );
    case 'sent':
      return (
        <Row wrap justify="space-between">
          <Badge label={statusText} tone="amber" />
          <InterestButton member={member} action="withdraw" />
        </Row>
      );
    case 'received':
      return (
        <Column gap="sm">
          <IconText icon="heart" text={statusText} />
          <Row align="stretch">
            <InterestButton member={member} action="decline" />
            <InterestButton member={member} action="accept" />
          </Row>
        </Column>
      );
    case 'declined':
      return (
        <Row>
          <Badge label={statusText} tone="neutral" />
        </Row>
      );
    case 'accepted':
      if (member.phone === null) {
        return (
          <Column gap="xs" align="flex-start">
            <Badge label={statusText} tone="green" />
            <IconText
              icon="eye-off-outline"
              text={t('matrimony.member.phoneWithheld')}
            />
          </Column>
        );
      }
      return (
        <Row>
          <Column fill align="flex-start">
            <Badge label={statusText} tone="green" />
            <AppText variant="subheading" selectable>
              {formatPhone(member.phone)}
            </AppText>
          </Column>
          <CallButton name={member.displayName} phone={member.phone} />
        </Row>
      );
  }
}

const styles = StyleSheet.create({
  hint: { flexGrow: 1, flexShrink: 1 },
});
