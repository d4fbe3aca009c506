import { useMutation } from '@tanstack/react-query';
import { Fragment } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/form/SwitchField';
import { IconTile } from '../../components/IconTile';
import { Column, Divider, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import {
  NOTIFICATION_TOPICS,
  type NotificationTopic,
  type User,
} from '../../domain/accounts/user';
import { useDialogs } from '../../hooks/useDialogs';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../hooks/useRuntime';
import { useFormatter } from '../../i18n/useFormatter';
import { updateUser } from '../../services/accounts';
import { AccountGate } from '../common/AccountGate';
import { OfflineBanner } from '../common/OfflineBanner';
import { TOPIC_APPEARANCES } from './appearances';
import { PermissionPrompt } from './PermissionPrompt';

function TopicSwitch({
  user,
  topic,
}: {
  user: User;
  topic: NotificationTopic;
}) {
  const { t } = useFormatter();
  const { clients } = useRuntime();
  const { showError } = useDialogs();
  const isOnline = useIsOnline();
  const otherTopics = user.mutedTopics.filter(
    mutedTopic => mutedTopic !== topic,
  );
  const { mutate: setEnabled } = useMutation({
    mutationFn: (isEnabled: boolean) =>
      updateUser(clients, user.id, {
        mutedTopics: isEnabled ? otherTopics : [...otherTopics, topic],
      }),
    onError: showError,
  });
  return (
    <Row gap="md">
      <IconTile {...TOPIC_APPEARANCES[topic]} size={36} />
      <Column fill>
        <SwitchRow
          label={t(`notifications.topics.${topic}.label`)}
          hint={t(`notifications.topics.${topic}.hint`)}
          value={!user.mutedTopics.includes(topic)}
          isDisabled={!isOnline}
          onChange={setEnabled}
        />
      </Column>
    </Row>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useFormatter();
  return (
    <Screen
      title={t('notifications.settings.title')}
      banner={<OfflineBanner reason={t('notifications.settings.offline')} />}
    >
      <AccountGate
        icon="notifications"
        message={t('notifications.settings.signedOut')}
      >
        {user => (
          <ScrollContent>
            <PermissionPrompt />
            <AppText variant="small" color="textSecondary">
              {t('notifications.settings.introduction')}
            </AppText>
            <Card>
              {NOTIFICATION_TOPICS.map((topic, index) => (
                <Fragment key={topic}>
                  {index > 0 && <Divider />}
                  <TopicSwitch user={user} topic={topic} />
                </Fragment>
              ))}
            </Card>
            <AppText variant="caption" color="textCaption">
              {t('notifications.settings.delivery')}
            </AppText>
          </ScrollContent>
        )}
      </AccountGate>
    </Screen>
  );
}
