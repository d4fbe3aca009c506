import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TextSection } from '../../components/TextSection';
import { useFormatter } from '../../i18n/useFormatter';
import { useSupportAction } from '../common/useSupportAction';

interface LegalScreenProps {
  route: { name: 'Terms' | 'Privacy' };
}

export function LegalScreen({ route }: LegalScreenProps) {
  const { t } = useFormatter();
  const supportAction = useSupportAction();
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
        <Button {...supportAction} variant="secondary" icon="headset-outline" />
      </ScrollContent>
    </Screen>
  );
}
