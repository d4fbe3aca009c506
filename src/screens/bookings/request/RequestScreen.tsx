import type { ComponentProps } from 'react';
import { AppText, COMPACT_FONT_SCALE } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { getAnswerDueAt } from '../../../domain/bookings/status';
import { useNow } from '../../../hooks/useNow';
import { useFormatter } from '../../../i18n/useFormatter';
import { FormScreen } from '../../common/FormScreen';
import { formatPeriod, type BookingPeriod } from '../bookingText';

function PeriodSummary({ period }: { period: BookingPeriod }) {
  const formatter = useFormatter();
  const now = useNow();
  const answerDueAt = getAnswerDueAt(period.startAt, now);
  return (
    <Column>
      <AppText
        variant="label"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatPeriod(period, now, formatter)}
      </AppText>
      {answerDueAt > now && (
        <AppText
          variant="caption"
          color="textCaption"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatter.t('bookings.request.answerDue', {
            time: formatter.formatDateTime(answerDueAt, now),
          })}
        </AppText>
      )}
    </Column>
  );
}

interface RequestScreenProps extends Pick<
  ComponentProps<typeof FormScreen>,
  'title' | 'formState' | 'mutation' | 'onSubmit' | 'children'
> {
  /** Null until the user has chosen it. */
  period: BookingPeriod | null;
}

/** Adds the chosen period and the terms to a request form. */
export function RequestScreen({
  period,
  children,
  ...formProps
}: RequestScreenProps) {
  const { t } = useFormatter();
  return (
    <FormScreen
      {...formProps}
      offlineReason={t('bookings.request.offline')}
      submitLabel={t('bookings.request.submit')}
      summary={
        period && !formProps.mutation.error && <PeriodSummary period={period} />
      }
    >
      {children}
      <Notice message={t('bookings.request.terms')} />
    </FormScreen>
  );
}
