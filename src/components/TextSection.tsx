import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Column } from './Layout';
import { SectionHeader } from './SectionHeader';

interface TextSectionProps {
  title: string;
  text?: string;
  children?: ReactNode;
}

/** A titled paragraph. Renders nothing without text or children. */
export function TextSection({ title, text, children }: TextSectionProps) {
  if (!text && !children) {
    return null;
  }
  return (
    <Column gap="xs">
      <SectionHeader title={title} />
      {!!text && (
        <AppText color="textSecondary" selectable>
          {text}
        </AppText>
      )}
      {children}
    </Column>
  );
}
