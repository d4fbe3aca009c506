import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import { TimeField } from '../../../components/form/DateTimeFields';
import { Field } from '../../../components/form/Field';
import { SwitchRow } from '../../../components/form/SwitchField';
import { Row } from '../../../components/Layout';
import { colors } from '../../../config/theme';
import type { TimeRange } from '../../../domain/hours/weeklyHours';
import { WEEKDAYS } from '../../../domain/time/dhakaTime';
import { useFormatter } from '../../../i18n/useFormatter';
import { WEEKDAY_PRESETS, WeekdaysField } from '../../common/WeekdaysField';
import type { ListingForm } from './types';

const SHOP_RANGE: TimeRange = { open: '09:00', close: '20:00' };
const CHAMBER_RANGE: TimeRange = { open: '17:00', close: '21:00' };
const ALL_DAY_RANGE: TimeRange = { open: '00:00', close: '00:00' };

interface PeriodCardProps {
  form: ListingForm;
  index: number;
  defaultRange: TimeRange;
  onRemove(): void;
}

function PeriodCard({
  form: { control, setValue },
  index,
  defaultRange,
  onRemove,
}: PeriodCardProps) {
  const { t } = useFormatter();
  const name = `hours.${index}` as const;
  const [open, close] = useWatch({
    control,
    name: [`${name}.open`, `${name}.close`],
  });
  const isAllDay = open === ALL_DAY_RANGE.open && close === ALL_DAY_RANGE.close;

  function setRange(range: TimeRange) {
    setValue(`${name}.open`, range.open);
    setValue(`${name}.close`, range.close);
  }

  return (
    <Card style={styles.period}>
      <WeekdaysField
        control={control}
        name={`${name}.days`}
        label={t('posting.hours.days')}
      />
      {!isAllDay && (
        <Row wrap align="flex-start">
          <View style={styles.time}>
            <TimeField
              control={control}
              name={`${name}.open`}
              label={t('posting.hours.from')}
            />
          </View>
          <View style={styles.time}>
            <TimeField
              control={control}
              name={`${name}.close`}
              label={t('posting.hours.until')}
              hint={close <= open ? t('posting.hours.nextDay') : undefined}
            />
          </View>
        </Row>
      )}
      <View>
        <SwitchRow
          label={t('listing.status.allDay')}
          value={isAllDay}
          onChange={isOn => setRange(isOn ? ALL_DAY_RANGE : defaultRange)}
        />
        <Row>
          <Button
            label={t('posting.hours.remove')}
            icon="trash-outline"
            variant="dangerLink"
            isCompact
            onPress={onRemove}
          />
        </Row>
      </View>
    </Card>
  );
}

interface HoursFieldProps {
  form: ListingForm;
  isDoctor: boolean;
  isOptional: boolean;
}

export function HoursField({ form, isDoctor, isOptional }: HoursFieldProps) {
  const { t } = useFormatter();
  const { control, getValues } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'hours' });
  const error = useFormState({ control, name: 'hours' }).errors.hours;
  const defaultRange = isDoctor ? CHAMBER_RANGE : SHOP_RANGE;

  function addPeriod(days: readonly number[]) {
    append({ days: [...days], ...defaultRange }, { shouldFocus: false });
  }

  function addRemainingDays() {
    const usedDays = getValues('hours').flatMap(period => period.days);
    addPeriod(WEEKDAYS.filter(day => !usedDays.includes(day)));
  }

  return (
    <Field
      label={t(isDoctor ? 'posting.hours.visiting' : 'posting.hours.opening')}
      isOptional={isOptional}
      error={(error?.root ?? error)?.message}
    >
      {fields.map(({ id }, index) => (
        <PeriodCard
          key={id}
          form={form}
          index={index}
          defaultRange={defaultRange}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length === 0 ? (
        <ChipGroup>
          {WEEKDAY_PRESETS.map(({ name, days }) => (
            <Chip
              key={name}
              type="action"
              icon="add"
              label={t(`posting.weekdays.${name}`)}
              onPress={() => addPeriod(days)}
            />
          ))}
        </ChipGroup>
      ) : (
        <Button
          label={t('posting.hours.add')}
          icon="add"
          variant="secondary"
          isCompact
          onPress={addRemainingDays}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  period: { paddingBottom: 0, backgroundColor: colors.screen },
  time: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
