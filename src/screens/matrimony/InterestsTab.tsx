import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import {
  INTEREST_LISTS,
  listInterestsContract,
  type InterestList,
} from '../../domain/matrimony/contracts';
import { useMarkNotificationsSeen } from '../../hooks/useNotifications';
import { usePagedCallable } from '../../hooks/usePagedCallable';
import { useFormatter } from '../../i18n/useFormatter';
import { PagedCardList } from '../common/PagedCardList';
import { MemberCard } from './MemberCard';

interface InterestsTabProps {
  list: InterestList;
  onListChange(list: InterestList): void;
  onBrowse(): void;
}

export function InterestsTab({
  list,
  onListChange,
  onBrowse,
}: InterestsTabProps) {
  const { t } = useFormatter();
  const members = usePagedCallable(listInterestsContract, { list });
  useMarkNotificationsSeen('matrimony');
  return (
    <PagedCardList
      state={{
        ...members,
        data: members.data?.filter(member => member.relationship !== 'none'),
      }}
      header={
        <ChipRow isInsideGutters>
          {INTEREST_LISTS.map(value => (
            <Chip
              key={value}
              label={t(`matrimony.lists.${value}.label`)}
              isSelected={value === list}
              onPress={() => onListChange(value)}
            />
          ))}
        </ChipRow>
      }
      renderItem={member => <MemberCard member={member} />}
      empty={
        <EmptyState
          icon="heart"
          tone="pink"
          title={t(`matrimony.lists.${list}.empty`)}
          message={t('matrimony.intro.phone.message')}
          action={{ label: t('matrimony.browse.open'), onPress: onBrowse }}
        />
      }
    />
  );
}
