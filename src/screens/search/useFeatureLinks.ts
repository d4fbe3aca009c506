import type { Tile } from '../../components/TileGrid';
import { TRANSPORT_MODES } from '../../domain/schedules/schedule';
import type { FeatureId } from '../../domain/search/featureKeywords';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MODE_APPEARANCES } from '../common/modeAppearances';
import { useFeatureTiles } from '../common/useFeatureTiles';

export function useFeatureLinks(featureIds: FeatureId[]): Tile[] {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const links: Tile[] = [
    ...useFeatureTiles(),
    ...TRANSPORT_MODES.map(mode => ({
      ...MODE_APPEARANCES[mode],
      key: mode,
      label: t(`search.schedules.${mode}`),
      onPress: () => navigation.navigate('Schedules', { mode }),
    })),
    {
      key: 'emergency',
      icon: 'mdi:alarm-light',
      tone: 'red',
      label: t('home.emergencyTitle'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Emergency' }),
    },
  ];
  return featureIds.flatMap(id => links.filter(({ key }) => key === id));
}
