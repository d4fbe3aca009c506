import type { ComponentProps } from 'react';
import { DETAIL_SEPARATOR } from '../i18n/formatter';
import { AppText } from './AppText';
import { useIsNarrow } from './useIsNarrow';

/** Shows an output of `joinDetails`. Where lines wrap, commas replace its dots, which would dangle. */
export function DetailText({
  children,
  ...props
}: ComponentProps<typeof AppText> & { children: string }) {
  const isNarrow = useIsNarrow();
  return (
    <AppText {...props}>
      {isNarrow ? children.replaceAll(DETAIL_SEPARATOR, ', ') : children}
    </AppText>
  );
}
