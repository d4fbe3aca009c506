import {
  createContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { View, type ScrollView } from 'react-native';
import { spacing } from '../../config/theme';
import { ScrollContent } from '../ScrollContent';

/** The views of the fields that currently show an error. `Field` maintains the set. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

interface FormScrollViewProps {
  /** `formState.submitCount`. Each increase scrolls to the topmost field with an error. */
  submitCount: number;
  children: ReactNode;
}

export function FormScrollView({ submitCount, children }: FormScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  useEffect(() => {
    const content = contentRef.current;
    if (!content) {
      return;
    }
    let topOffset = Infinity;
    for (const field of invalidFields) {
      field.measureLayout(content, (_x, y) => {
        topOffset = Math.min(topOffset, y);
        scrollRef.current?.scrollTo({ y: topOffset });
      });
    }
  }, [submitCount, invalidFields]);

  return (
    <ScrollContent ref={scrollRef}>
      <View ref={contentRef} collapsable={false} style={{ gap: spacing.lg }}>
        <InvalidFieldsContext value={invalidFields}>
          {children}
        </InvalidFieldsContext>
      </View>
    </ScrollContent>
  );
}
