import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/components/app-context';
import { EmptyState, PillButton } from '@/components/ui';
import { useAccessActions } from './use-access-actions';

interface AccessBlockedProps {
  /** What this screen needs the access for. */
  message: string;
  /** Other ways on from here. */
  children?: ReactNode;
}

export function AccessBlocked({ message, children }: AccessBlockedProps) {
  const canAsk = useStore(useApp().library, library => library.access === 'undetermined');
  const { requestAccess, openSettings } = useAccessActions();
  return (
    <EmptyState icon="lock-closed-outline" title="Photo access is off" message={message}>
      {canAsk ? (
        <PillButton title="Allow photo access" onPress={requestAccess} />
      ) : (
        <PillButton title="Open Settings" onPress={openSettings} />
      )}
      {children}
    </EmptyState>
  );
}
