import type { ComponentProps } from 'react';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../i18n/useFormatter';
import { OfflineBanner } from '../common/OfflineBanner';
import { ModeratorGate } from '../editors/ModeratorGate';

/** A `Screen` that needs the moderator role and a connection. */
export function ModeratorScreen(
  props: ComponentProps<typeof Screen> & { title: string },
) {
  const { t } = useFormatter();
  return (
    <ModeratorGate title={props.title}>
      <Screen
        {...props}
        banner={<OfflineBanner reason={t('moderation.offline')} />}
      />
    </ModeratorGate>
  );
}
