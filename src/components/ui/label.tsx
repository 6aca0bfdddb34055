import { memo } from 'react';
import { Text, type TextProps } from 'react-native';

const VARIANTS = {
  display: 'font-title text-[28px] leading-[36px]',
  title: 'font-title text-[22px] leading-[30px]',
  heading: 'font-title text-[18px] leading-[26px]',
  strong: 'text-[16px] font-semibold leading-[22px]',
  body: 'text-[16px] leading-[22px]',
  smallStrong: 'text-[14px] font-semibold leading-[20px]',
  small: 'text-[14px] leading-[20px]',
  tag: 'text-[12px] font-semibold leading-[16px]',
};

const TONES = {
  ink: 'text-ink',
  secondary: 'text-secondary',
  'accent-ink': 'text-accent-ink',
  'on-fill': 'text-on-fill',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};

export type Tone = keyof typeof TONES;

interface LabelProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

/** All of the app's text. It follows the system's text size up to double. */
export const Label = memo(function Label({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...props
}: LabelProps) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
});
