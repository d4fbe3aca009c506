import { AsyncContent } from '../../components/AsyncContent';
import { useOwnDocument } from '../../hooks/useOwnDocument';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { subscribeToDonorProfile } from '../../services/blood';
import { FeatureIntro } from '../common/FeatureIntro';
import { OwnDonorProfile } from './OwnDonorProfile';

const INTRO_POINTS = [
  { key: 'phone', icon: 'lock-closed', tone: 'blue' },
  { key: 'interval', icon: 'calendar', tone: 'green' },
  { key: 'requests', icon: 'notifications', tone: 'amber' },
] as const;

function DonorIntro() {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <FeatureIntro
      icon="water"
      tone="red"
      title={t('blood.intro.title')}
      message={t('blood.intro.message')}
      points={INTRO_POINTS.map(({ key, ...appearance }) => ({
        ...appearance,
        title: t(`blood.intro.${key}.title`),
        message: t(`blood.intro.${key}.message`),
      }))}
      joinLabel={t('blood.intro.action')}
      onJoin={() => navigation.navigate('DonorForm')}
    />
  );
}

export function DonorProfileTab() {
  return (
    <AsyncContent state={useOwnDocument(subscribeToDonorProfile)}>
      {profile =>
        profile ? <OwnDonorProfile profile={profile} /> : <DonorIntro />
      }
    </AsyncContent>
  );
}
