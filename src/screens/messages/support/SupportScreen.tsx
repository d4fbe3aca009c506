import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionHeader } from '../../../components/SectionHeader';
import { SummaryRow } from '../../../components/SummaryRow';
import { useSession } from '../../../hooks/useSession';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { AGENT_CHANNEL } from '../../../services/messages/presence';
import { OfflineBanner } from '../../common/OfflineBanner';
import { usePresenceStatus } from '../presence/usePresenceStatus';
import { CommonQuestions } from './CommonQuestions';

function TeamStatus() {
  const { t } = useFormatter();
  const { user } = useSession();
  const status = usePresenceStatus(user && AGENT_CHANNEL);
  if (status === 'online') {
    return (
      <AppText variant="small" color="success">
        {t('messages.support.agentOnline')}
      </AppText>
    );
  }
  return (
    <AppText variant="small" color="textSecondary">
      {t(
        status === 'offline'
          ? 'messages.support.noAgentOnline'
          : 'messages.support.anyTime',
      )}
    </AppText>
  );
}

export function SupportScreen({ navigation }: ScreenProps<'Support'>) {
  const { t } = useFormatter();
  return (
    <Screen
      title={t('messages.support.title')}
      banner={<OfflineBanner reason={t('messages.offline')} />}
    >
      <ScrollContent>
        <Card>
          <SummaryRow
            leading={<IconTile icon="headset" tone="amber" size={56} isRound />}
            title={t('messages.support.team')}
          >
            <TeamStatus />
          </SummaryRow>
          <Button
            label={t('messages.support.openChat')}
            icon="chatbubble-ellipses"
            onPress={() => navigation.navigate('SupportChat')}
          />
        </Card>
        <Column gap="sm">
          <SectionHeader title={t('messages.support.commonQuestions')} />
          <CommonQuestions />
        </Column>
      </ScrollContent>
    </Screen>
  );
}
