import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from './label';

interface RowGroupProps {
  title?: string;
  /** A text button beside the title. */
  action?: ReactNode;
  /** Small print under the card. */
  note?: string;
  children: ReactNode;
}

/** A card with a hairline between its children. */
export function RowGroup({ title, action, note, children }: RowGroupProps) {
  return (
    <View>
      {!!title && (
        <View className="min-h-11 flex-row items-center justify-between">
          <Label role="heading" variant="smallStrong" tone="secondary" className="shrink">
            {title}
          </Label>
          {action}
        </View>
      )}
      <View className="overflow-hidden rounded-card bg-card">
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <View className="bg-line" style={{ height: StyleSheet.hairlineWidth }} />}
            {child}
          </Fragment>
        ))}
      </View>
      {!!note && (
        <Label variant="small" tone="secondary" className="pt-2">
          {note}
        </Label>
      )}
    </View>
  );
}
