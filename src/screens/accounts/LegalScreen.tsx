import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TextSection } from '../../components/TextSection';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface LegalScreenProps {
  route: { name: 'Terms' | 'Privacy' };
}

export function LegalScreen({ route }: LegalScreenProps) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { title, summary, sections } = t(`accounts.legal.${route.name}`, {
    returnObjects: true,
  });
  return (
    <Screen title={title} background="card">
      <ScrollContent>
        <Notice icon="shield-checkmark-outline" message={summary} />
        {sections.map(section => (
          <TextSection key={section.title} {...section} />
        ))}
        <Button
          label={t('accounts.contactSupport')}
          variant="secondary"
          icon="headset-outline"
          onPress={() => navigation.navigate('Support')}
        />
      </ScrollContent>
    </Screen>
  );
}
