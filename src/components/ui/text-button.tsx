import type { PressableProps } from 'react-native';
import { Label, type Tone } from './label';
import { Touchable } from './touchable';

interface TextButtonProps extends Omit<PressableProps, 'children' | 'className'> {
  title: string;
  tone?: Tone;
  compact?: boolean;
}

export function TextButton({ title, tone = 'accent-ink', compact, ...props }: TextButtonProps) {
  return (
    <Touchable
      className={`min-h-11 min-w-11 items-center justify-center px-2 ${props.disabled ? 'opacity-50' : ''}`}
      {...props}>
      <Label variant={compact ? 'smallStrong' : 'body'} tone={tone} maxFontSizeMultiplier={1.5}>
        {title}
      </Label>
    </Touchable>
  );
}
