import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Label } from './label';
import { Spinner } from './spinner';

interface EmptyStateProps {
  icon: IconName;
  title?: string;
  message: string;
  /** Small print under the message. */
  note?: string;
  /** Buttons that lead on from here. */
  children?: ReactNode;
}

/** Says why there is nothing to show, and what to do next. For use inside a list. */
export function EmptyMessage({ icon, title, message, note, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-8">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-accent-muted">
        <Icon name={icon} size={30} tone="accent-ink" />
      </View>
      {!!title && (
        <Label role="heading" variant="heading" className="text-center">
          {title}
        </Label>
      )}
      <Label tone="secondary" className="max-w-80 text-center">
        {message}
      </Label>
      {!!note && (
        <Label variant="small" tone="secondary" className="max-w-80 text-center">
          {note}
        </Label>
      )}
      {!!children && <View className="mt-3 min-w-48 gap-2">{children}</View>}
    </View>
  );
}

/** The same, filling a screen by itself. It scrolls when the text is large. */
export function EmptyState(props: EmptyStateProps) {
  return (
    <ScrollView contentContainerClassName="grow" alwaysBounceVertical={false}>
      <EmptyMessage {...props} />
    </ScrollView>
  );
}

export function LoadingState({ label }: { label: string }) {
  return (
    <View className="grow items-center justify-center p-8">
      <Spinner label={label} />
    </View>
  );
}
