import { use, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Caption } from './AppText.tsx';
import { FieldScrollerContext } from './ScrollContent.tsx';
import { RADIUS, SPACING } from './tokens.ts';
import { useAnnouncement } from './useAnnouncement.ts';
import { useColors } from './useColors.ts';
import type { ViewElement } from './useFormScroll.ts';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
}

/** Puts a label above a control, and its hint or error below it. `isActive` keeps it in view. */
export function Field({
  label,
  hint,
  error,
  isActive,
  children,
}: PropsWithChildren<FieldProps & { isActive?: boolean }>): ReactNode {
  const fieldRef = useRef<ViewElement>(null);
  const scroller = use(FieldScrollerContext);
  const hasError = Boolean(error);
  useAnnouncement(error);

  useEffect(() => {
    if (hasError && fieldRef.current) scroller?.scrollToError(fieldRef.current);
  }, [hasError, scroller]);

  useEffect(() => {
    if (!isActive || !fieldRef.current) return;
    return scroller?.registerActiveField(fieldRef.current);
  }, [isActive, scroller]);

  return (
    <View ref={fieldRef} collapsable={false} style={{ gap: SPACING.sm }}>
      <Caption>{label}</Caption>
      {children}
      {error ? (
        <Caption role="alert" color="danger">
          {error}
        </Caption>
      ) : null}
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </View>
  );
}

export function useInputBoxStyle({
  hasError,
  isActive,
}: {
  hasError: boolean;
  isActive: boolean;
}): ViewStyle {
  const colors = useColors();
  const validBorderColor = isActive ? colors.primary : colors.inputBorder;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.sm + SPACING.xs,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: hasError ? colors.danger : validBorderColor,
    backgroundColor: colors.surface,
  };
}
