import { useQuery } from '@tanstack/react-query';
import { AsyncContent } from '../../../components/AsyncContent';
import { Screen } from '../../../components/Screen';
import { getDepartureManagerContract } from '../../../domain/schedules/contracts';
import {
  createDepartureFormValues,
  toDepartureFormValues,
} from '../../../domain/schedules/departureForm';
import type { Departure } from '../../../domain/schedules/schedule';
import { useRuntime } from '../../../hooks/useRuntime';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { invokeCallable } from '../../../services/callables';
import { RecordLoader, type EditTarget } from '../../editors/RecordLoader';
import { DEFAULT_MODE } from '../ModeTabs';
import { DepartureForm } from './DepartureForm';

/** Mounts the form once the assigned account, which the public record omits, has loaded. */
function ExistingDepartureForm({
  target,
  departure,
}: {
  target: EditTarget<'departures'>;
  departure: Departure;
}) {
  const { clients } = useRuntime();
  const departureId = departure.id;
  const managerQuery = useQuery({
    queryKey: [getDepartureManagerContract.name, departureId],
    queryFn: () =>
      invokeCallable(clients, getDepartureManagerContract, { departureId }),
    // A cached result would prefill, and then restore, an earlier assignment.
    gcTime: 0,
  });
  const manager = managerQuery.data;

  if (manager === undefined) {
    return (
      <Screen title={target.title}>
        <AsyncContent state={managerQuery}>{() => null}</AsyncContent>
      </Screen>
    );
  }
  return (
    <DepartureForm
      target={target}
      defaultValues={toDepartureFormValues(departure, manager?.phone ?? null)}
      managerName={manager?.name}
    />
  );
}

export function EditDepartureScreen({ route }: ScreenProps<'EditDeparture'>) {
  const { t } = useFormatter();
  const { departureId, mode = DEFAULT_MODE } = route.params ?? {};
  return (
    <RecordLoader
      collection="departures"
      recordId={departureId}
      title={t(
        departureId
          ? 'schedules.departures.edit'
          : `schedules.departures.new.${mode}`,
      )}
    >
      {target =>
        target.record ? (
          <ExistingDepartureForm target={target} departure={target.record} />
        ) : (
          <DepartureForm
            target={target}
            defaultValues={createDepartureFormValues(target.id, mode)}
          />
        )
      }
    </RecordLoader>
  );
}
