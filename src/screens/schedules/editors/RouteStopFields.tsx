import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TimeField } from '../../../components/form/DateTimeFields';
import { SelectField } from '../../../components/form/SelectField';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import {
  EMPTY_ROUTE_STOP,
  type DepartureFormOutput,
  type DepartureFormValues,
} from '../../../domain/schedules/departureForm';
import {
  MAX_STOP_COUNT,
  MIN_STOP_COUNT,
  type TransportMode,
} from '../../../domain/schedules/schedule';
import { getDayOffsets } from '../../../domain/schedules/timetable';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatDayOffset } from '../departureText';
import { useStopOptions } from '../useStops';

interface RouteStopFieldsProps {
  control: Control<DepartureFormValues, unknown, DepartureFormOutput>;
  mode: TransportMode;
}

export function RouteStopFields({ control, mode }: RouteStopFieldsProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useAppNavigation();
  const stopOptions = useStopOptions(mode);
  const { fields, append, remove, swap } = useFieldArray({
    control,
    name: 'stops',
  });
  const times = useWatch({ control, name: 'stops' }).map(({ time }) => time);

  /** Shows when a time falls on a later day, which also exposes a mistaken am or pm. */
  function getTimeHint(index: number): string {
    const enteredTimes = times.slice(0, index + 1).filter(Boolean);
    return formatDayOffset(getDayOffsets(enteredTimes).at(-1) ?? 0, formatter);
  }

  return (
    <>
      <Column>
        <SectionHeader
          title={t('schedules.form.stops')}
          action={{
            label: t('schedules.form.createStop'),
            onPress: () => navigation.navigate('EditStop', { mode }),
          }}
        />
        <AppText variant="caption" color="textCaption">
          {t('schedules.form.stopsHint')}
        </AppText>
      </Column>
      {fields.map(({ id }, index) => {
        const position = index + 1;
        return (
          <Card key={id}>
            <Row>
              <Column fill gap="md">
                <SelectField
                  control={control}
                  name={`stops.${index}.stopId`}
                  label={t('schedules.form.stop', { position })}
                  icon="location-outline"
                  options={stopOptions}
                />
                <TimeField
                  control={control}
                  name={`stops.${index}.time`}
                  label={t('schedules.form.time', { position })}
                  hint={times[index] && getTimeHint(index)}
                />
              </Column>
              <Column gap="sm">
                <IconButton
                  icon="arrow-up"
                  appearance="neutral"
                  label={t('schedules.form.moveStopUp', { position })}
                  isDisabled={index === 0}
                  onPress={() => swap(index, index - 1)}
                />
                <IconButton
                  icon="trash-outline"
                  appearance="red"
                  label={t('schedules.form.removeStop', { position })}
                  isDisabled={fields.length <= MIN_STOP_COUNT}
                  onPress={() => remove(index)}
                />
              </Column>
            </Row>
          </Card>
        );
      })}
      {fields.length < MAX_STOP_COUNT && (
        <Button
          label={t('schedules.form.addStop')}
          icon="add"
          variant="secondary"
          isCompact
          onPress={() => append(EMPTY_ROUTE_STOP)}
        />
      )}
    </>
  );
}
