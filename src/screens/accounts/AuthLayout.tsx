import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../i18n/useFormatter';
import { OfflineBanner } from '../common/OfflineBanner';

/** The frame of the sign-in and code screens, whose header holds only the back button. */
export function AuthScreen({ children }: { children: ReactNode }) {
  const { t } = useFormatter();
  return (
    <Screen
      background="card"
      headerContent={<View />}
      banner={<OfflineBanner reason={t('accounts.offline')} />}
    >
      {children}
    </Screen>
  );
}

interface AuthHeadingProps {
  title: string;
  message: string;
}

export function AuthHeading({ title, message }: AuthHeadingProps) {
  return (
    <Column gap="md">
      <Column align="center">
        <Logo />
      </Column>
      <Column>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary" align="center">
          {message}
        </AppText>
      </Column>
    </Column>
  );
}
