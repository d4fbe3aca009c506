import { LinkCard } from '../../../components/LinkCard';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { RecordListScreen } from '../../editors/RecordListScreen';

export function ManageGuidesScreen({
  navigation,
}: ScreenProps<'ManageGuides'>) {
  const { t, formatName } = useFormatter();
  return (
    <RecordListScreen
      collection="guides"
      title={t('content.guides.title')}
      icon="book"
      addAction={{
        label: t('content.guides.add'),
        onPress: () => navigation.navigate('GuideEditor'),
      }}
      selectRecords={guides => guides.sort((a, b) => a.sort - b.sort)}
      getNames={guide => [guide.name, guide.nameEn]}
      renderRecord={guide => (
        <LinkCard
          icon="book"
          tone="amber"
          title={formatName(guide)}
          subtitle={t('content.guides.stepCount', {
            count: guide.steps.length,
          })}
          onPress={() =>
            navigation.navigate('GuideEditor', { recordId: guide.id })
          }
        />
      )}
    />
  );
}
