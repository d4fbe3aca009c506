import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { FeatureIntro } from '../common/FeatureIntro';

const INTRO_POINTS = [
  { key: 'members', icon: 'people', tone: 'violet' },
  { key: 'phone', icon: 'lock-closed', tone: 'green' },
  { key: 'photo', icon: 'eye-off', tone: 'blue' },
] as const;

export function MatrimonyIntro() {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <FeatureIntro
      icon="heart"
      tone="pink"
      title={t('matrimony.intro.title')}
      message={t('matrimony.intro.message')}
      points={INTRO_POINTS.map(({ key, ...appearance }) => ({
        ...appearance,
        title: t(`matrimony.intro.${key}.title`),
        message: t(`matrimony.intro.${key}.message`),
      }))}
      joinLabel={t('matrimony.intro.action')}
      onJoin={() => navigation.navigate('MatrimonyForm')}
    />
  );
}
