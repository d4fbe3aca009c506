import { Card } from '../../components/Card';
import { Divider } from '../../components/Layout';
import type { Member } from '../../domain/matrimony/contracts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { InterestControls } from './InterestControls';
import { ProfileSummary } from './ProfileSummary';

export function MemberCard({ member }: { member: Member }) {
  const navigation = useAppNavigation();
  return (
    <Card>
      <ProfileSummary
        profile={member}
        onPress={() =>
          navigation.navigate('MatrimonyMember', { memberId: member.id })
        }
      />
      <Divider />
      <InterestControls key={member.id} member={member} />
    </Card>
  );
}
