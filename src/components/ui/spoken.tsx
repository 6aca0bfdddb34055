import { useEffect, useRef } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

interface SpokenProps extends ViewProps {
  /** Read out whenever it changes. */
  text: string;
  /** An alert is also read out when it first appears. */
  alert?: boolean;
}

/** Has a screen reader tell of a change. On a phone, the ARIA props alone announce nothing. */
export function Spoken({ text, alert, ...view }: SpokenProps) {
  const lastText = useRef(alert ? '' : text);
  useEffect(() => {
    if (text && text !== lastText.current) AccessibilityInfo.announceForAccessibility(text);
    lastText.current = text;
  }, [text]);

  return <View role={alert ? 'alert' : 'log'} {...view} />;
}
