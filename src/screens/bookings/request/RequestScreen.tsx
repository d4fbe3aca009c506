import type { ReactNode } from 'react';
import { AppText, COMPACT_FONT_SCALE } from '../../../components/AppText';
import {
  AsyncContent,
  type AsyncState,
} from '../../../components/AsyncContent';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FormScrollView } from '../../../components/form/FormScrollView';
import { Column } from '../../../components/Layout';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { getAnswerDueAt } from '../../../domain/bookings/status';
import { hasErrorCode } from '../../../domain/callables/AppError';
import { useExternalActions } from '../../../hooks/useExternalActions';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { useFormatter } from '../../../i18n/useFormatter';
import { OfflineBanner } from '../../common/OfflineBanner';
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

interface RequestScreenProps {
  title: string;
  /** Null until the user has chosen it. */
  period: BookingPeriod | null;
  submission: { isPending: boolean; error: unknown };
  submitCount: number;
  onSubmit(): void;
  children: ReactNode;
}

/** The frame of every request form. */
export function RequestScreen({
  title,
  period,
  submission,
  submitCount,
  onSubmit,
  children,
}: RequestScreenProps) {
  const { t } = useFormatter();
  const isOnline = useIsOnline();
  const canRetry = hasErrorCode(submission.error, 'common.network');
  return (
    <Screen
      title={title}
      background="card"
      banner={<OfflineBanner reason={t('bookings.request.offline')} />}
      footer={
        <>
          <ErrorNotice error={submission.error} />
          {period && !submission.error && <PeriodSummary period={period} />}
          <Button
            label={t(canRetry ? 'common.retry' : 'bookings.request.submit')}
            isLoading={submission.isPending}
            isDisabled={!isOnline}
            onPress={onSubmit}
          />
        </>
      }
    >
      <FormScrollView submitCount={submitCount}>
        {children}
        <Notice message={t('bookings.request.terms')} />
      </FormScrollView>
    </Screen>
  );
}

interface RequestFallbackProps {
  title: string;
  /** The listing or departure. Once it has loaded, it is one that takes no requests. */
  state: AsyncState<unknown>;
  /** The number to call instead. */
  phone?: string | null;
}

/** Replaces the form while its listing or departure loads, or when it cannot be booked. */
export function RequestFallback({ title, state, phone }: RequestFallbackProps) {
  const { t } = useFormatter();
  const { callPhone } = useExternalActions();
  return (
    <Screen
      title={title}
      banner={<OfflineBanner reason={t('bookings.request.offline')} />}
    >
      <AsyncContent state={state}>
        {() => (
          <EmptyState
            icon="calendar"
            tone="neutral"
            title={t('bookings.request.unavailable')}
            message={t(
              phone ? 'bookings.request.callInstead' : 'errors.common.notFound',
            )}
            action={
              phone
                ? {
                    label: t('listing.callNow'),
                    onPress: () => callPhone(phone),
                  }
                : undefined
            }
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
