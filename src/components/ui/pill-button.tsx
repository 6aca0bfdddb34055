import { type PressableProps, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Label, type Tone } from './label';
import { Spinner } from './spinner';
import { Touchable } from './touchable';

const LOOKS = {
  primary: { surface: 'bg-accent', tone: 'on-fill' },
  danger: { surface: 'bg-danger-fill', tone: 'on-fill' },
  outline: { surface: 'border border-accent-ink', tone: 'accent-ink' },
  neutral: { surface: 'bg-chip', tone: 'ink' },
  disabled: { surface: 'bg-accent-muted', tone: 'accent-ink' },
} satisfies Record<string, { surface: string; tone: Tone }>;

export interface PillButtonProps extends Omit<PressableProps, 'children' | 'className'> {
  title: string;
  look?: Exclude<keyof typeof LOOKS, 'disabled'>;
  /** Chip-sized, for rows and headers. The touch target stays 44 high. */
  compact?: boolean;
  /** Shares a row with other buttons. */
  grow?: boolean;
  icon?: IconName;
  busy?: boolean;
}

export function PillButton(props: PillButtonProps) {
  const { title, look = 'primary', compact, grow, icon, busy, disabled, ...rest } = props;
  const { surface, tone } = LOOKS[disabled ? 'disabled' : look];
  return (
    <Touchable
      className={`min-h-11 justify-center rounded-full ${grow ? 'shrink grow' : ''}`}
      // Without a label of its own, TalkBack would go on calling the button "busy".
      aria-label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      {...rest}>
      <View
        className={`flex-row items-center justify-center gap-1.5 rounded-full py-1 ${surface} ${compact ? 'min-h-9 px-3.5' : 'min-h-12 px-4'}`}>
        {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={18} tone={tone} />}
        <Label
          variant={compact ? 'smallStrong' : 'strong'}
          tone={tone}
          maxFontSizeMultiplier={1.5}
          className={`shrink text-center ${disabled ? 'opacity-70' : ''}`}>
          {title}
        </Label>
      </View>
    </Touchable>
  );
}
