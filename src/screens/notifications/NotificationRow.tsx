import { useLinkTo } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Layout';
import { SummaryRow } from '../../components/SummaryRow';
import { colors } from '../../config/theme';
import {
  getNotificationPath,
  type Notification,
} from '../../domain/notifications/notification';
import { getDhakaTime } from '../../domain/time/dhakaTime';
import { useMarkSeenMutation } from '../../hooks/useNotifications';
import { formatNotification } from '../../i18n/notificationText';
import { useFormatter } from '../../i18n/useFormatter';
import { getNotificationAppearance } from './appearances';

export function NotificationRow({
  notification,
}: {
  notification: Notification;
}) {
  const formatter = useFormatter();
  const { t, formatTime } = formatter;
  const linkTo = useLinkTo();
  const { mutate: markSeen } = useMarkSeenMutation();
  const { title, body } = formatNotification(notification, formatter);
  const isUnseen = notification.seenAt === null;

  function openSubject() {
    if (isUnseen) {
      markSeen([notification]);
    }
    linkTo(`/${getNotificationPath(notification)}`);
  }

  return (
    <Card style={isUnseen && styles.unseen}>
      <SummaryRow
        leading={
          <IconTile {...getNotificationAppearance(notification)} isRound />
        }
        title={title}
        hasChevron
        onPress={openSubject}
      >
        {!!body && (
          <AppText variant="small" color="textSecondary">
            {body}
          </AppText>
        )}
        <Row wrap>
          <AppText variant="caption" color="textCaption">
            {formatTime(getDhakaTime(notification.createdAt))}
          </AppText>
          {isUnseen && <Badge label={t('notifications.unseen')} tone="amber" />}
        </Row>
      </SummaryRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  unseen: {
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primaryTint,
  },
});
