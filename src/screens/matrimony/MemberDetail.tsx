import { AppText } from '../../components/AppText';
import { FactGrid } from '../../components/FactGrid';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { TextSection } from '../../components/TextSection';
import type { Member } from '../../domain/matrimony/contracts';
import { getPhotoIds } from '../../domain/matrimony/profile';
import { useFormatter } from '../../i18n/useFormatter';
import { DetailScreen } from '../common/DetailScreen';
import { OfflineBanner } from '../common/OfflineBanner';
import { InterestButton } from './InterestButton';
import { InterestControls } from './InterestControls';
import { InterestQuota } from './InterestQuota';
import { GENDER_TONES } from './ProfileSummary';
import { SafetyActions } from './SafetyActions';

export function MemberDetail({
  member,
  onRefresh,
}: {
  member: Member;
  onRefresh(): unknown;
}) {
  const { t, formatArea } = useFormatter();
  return (
    <DetailScreen
      title={member.displayName}
      icon="mdi:account-heart"
      tone={GENDER_TONES[member.gender]}
      photoIds={getPhotoIds(member)}
      banner={<OfflineBanner reason={t('matrimony.offline')} />}
      footer={
        <Column gap="xs">
          <InterestControls member={member} />
          {member.relationship === 'none' && (
            <Column align="flex-end">
              <InterestQuota />
            </Column>
          )}
        </Column>
      }
      onRefresh={onRefresh}
    >
      <Column>
        <AppText role="heading" variant="title">
          {member.displayName}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t(`matrimony.genders.${member.gender}`)}
        </AppText>
      </Column>
      {member.isPhotoWithheld && member.relationship !== 'accepted' && (
        <Notice
          icon="eye-off-outline"
          message={t('matrimony.member.photoWithheld')}
        />
      )}
      <FactGrid
        facts={[
          {
            label: t('matrimony.fields.age'),
            value: t('formats.years', { count: member.age }),
          },
          {
            label: t('matrimony.fields.religion'),
            value: t(`matrimony.religions.${member.religion}`),
          },
          {
            label: t('matrimony.fields.education'),
            value: t(`matrimony.educationLevels.${member.education}`),
          },
          { label: t('common.area'), value: formatArea(member.area) },
        ]}
      />
      <TextSection title={t('matrimony.member.about')} text={member.about} />
      {member.relationship === 'accepted' && (
        <InterestButton member={member} action="withdraw" />
      )}
      <SafetyActions member={member} />
    </DetailScreen>
  );
}
