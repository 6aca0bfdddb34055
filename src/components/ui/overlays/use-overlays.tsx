import { type ReactNode, useContext, useMemo } from 'react';
import { Icon, type IconName } from '../icon';
import { Label } from '../label';
import { PillButton, type PillButtonProps } from '../pill-button';
import { Row } from '../row';
import { RowGroup } from '../row-group';
import { type Present, PresentContext } from './overlay-host';
import type { Overlay } from './overlay-modal';

interface Question<Value> {
  title: string;
  message: string;
  answers: { value: Value; title: string; look?: PillButtonProps['look'] }[];
  cancelTitle?: string;
}

interface Confirmation extends Omit<Question<true>, 'answers'> {
  confirmTitle: string;
  destructive?: boolean;
}

export interface MenuItem<Value> {
  value: Value;
  title: string;
  detail?: string;
  icon?: IconName;
  destructive?: boolean;
  /** Set on every item of a menu that picks one setting. */
  checked?: boolean;
}

interface Menu<Value> {
  title: string;
  /** Shown above the items. */
  preview?: ReactNode;
  items: MenuItem<Value>[];
}

function overlaysOver(present: Present) {
  const sheet = <Answer,>(title: string, render: Overlay<Answer>['render']) =>
    present({ shape: 'sheet', title, render });

  const ask = <const Value,>({
    title,
    message,
    answers,
    cancelTitle = 'Cancel',
  }: Question<Value>) =>
    present<Value>({
      shape: 'dialog',
      title,
      render: () => <Label tone="secondary">{message}</Label>,
      renderFooter: close => (
        <>
          {answers.map(({ value, ...button }) => (
            <PillButton key={button.title} {...button} onPress={() => close(value)} />
          ))}
          <PillButton look="neutral" title={cancelTitle} onPress={() => close()} />
        </>
      ),
    });

  async function confirm({ confirmTitle, destructive, ...question }: Confirmation) {
    const look = destructive ? 'danger' : 'primary';
    const answer = await ask({
      ...question,
      answers: [{ value: true, title: confirmTitle, look }],
    });
    return answer ?? false;
  }

  const choose = <const Value,>({ title, preview, items }: Menu<Value>) =>
    sheet<Value>(title, close => (
      <>
        {preview}
        <RowGroup>
          {items.map(({ value, checked, ...row }, index) => (
            <Row
              key={index}
              {...row}
              role={checked === undefined ? 'button' : 'radio'}
              aria-checked={checked}
              onPress={() => close(value)}>
              {checked && <Icon name="checkmark" tone="accent-ink" />}
            </Row>
          ))}
        </RowGroup>
      </>
    ));

  return { sheet, ask, confirm, choose };
}

/** Sheets and dialogs as promises. Dismissing one gives undefined, or false for a confirm. */
export function useOverlays() {
  const present = useContext(PresentContext);
  if (!present) throw new Error('useOverlays needs an OverlayHost above it');
  return useMemo(() => overlaysOver(present), [present]);
}
