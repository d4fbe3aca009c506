import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailText } from '../../components/DetailText';
import { EmptyState } from '../../components/EmptyState';
import { IconTile, type IconAppearance } from '../../components/IconTile';
import { SummaryRow } from '../../components/SummaryRow';
import {
  listModerationHistoryContract,
  type HistoryEntry,
} from '../../domain/moderation/contracts';
import { useNow } from '../../hooks/useNow';
import { usePagedCallable } from '../../hooks/usePagedCallable';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { PagedCardList } from '../common/PagedCardList';
import { useIsModerator } from '../editors/ModeratorGate';
import { ModeratorScreen } from './ModeratorScreen';

const APPEARANCES: [actionPattern: RegExp, appearance: IconAppearance][] = [
  [
    /^(approve|accept|restore|reopen)/,
    { icon: 'checkmark-circle', tone: 'green' },
  ],
  [
    /^(reject|decline|cancel|close|suspend)/,
    { icon: 'close-circle', tone: 'red' },
  ],
  [/^pause/, { icon: 'pause-circle', tone: 'amber' }],
  [/^dismiss/, { icon: 'flag', tone: 'neutral' }],
  [/^delete/, { icon: 'trash', tone: 'red' }],
];

function getActionAppearance(action: string): IconAppearance {
  const match = APPEARANCES.find(([pattern]) => pattern.test(action));
  return match?.[1] ?? { icon: 'create', tone: 'blue' };
}

function HistoryCard({ entry }: { entry: HistoryEntry }) {
  const { t, formatDateTime } = useFormatter();
  const now = useNow();
  return (
    <Card>
      <SummaryRow
        leading={
          <IconTile {...getActionAppearance(entry.action)} size={40} isRound />
        }
        title={t(`moderation.history.actions.${entry.action}`, {
          defaultValue: t('moderation.history.otherAction'),
        })}
      >
        {!!entry.targetName && (
          <AppText variant="small" color="textSecondary">
            {entry.targetName}
          </AppText>
        )}
        <DetailText variant="caption" color="textCaption">
          {joinDetails(
            entry.moderatorName
              ? t('moderation.history.moderator', { name: entry.moderatorName })
              : t('moderation.history.deletedModerator'),
            formatDateTime(entry.createdAt, now),
          )}
        </DetailText>
      </SummaryRow>
    </Card>
  );
}

export function ModerationHistoryScreen() {
  const { t } = useFormatter();
  const history = usePagedCallable(
    listModerationHistoryContract,
    useIsModerator() ? {} : null,
  );
  return (
    <ModeratorScreen title={t('moderation.history.title')}>
      <PagedCardList
        state={history}
        renderItem={entry => <HistoryCard entry={entry} />}
        empty={
          <EmptyState
            icon="time"
            title={t('moderation.history.empty')}
            message={t('moderation.history.emptyHint')}
          />
        }
      />
    </ModeratorScreen>
  );
}
