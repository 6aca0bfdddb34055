import { ActivityIndicator } from 'react-native';
import { type ColorName, usePalette } from '@/styles/theme';

interface SpinnerProps {
  /** Leave it out where the words beside the spinner say what is going on. */
  label?: string;
  tone?: ColorName;
}

export function Spinner({ label, tone = 'accent-ink' }: SpinnerProps) {
  return (
    <ActivityIndicator
      accessible={!!label}
      accessibilityLabel={label}
      aria-hidden={!label}
      color={usePalette()[tone]}
    />
  );
}
