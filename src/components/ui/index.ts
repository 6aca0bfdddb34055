export { Banner } from './banner';
export { Chips } from './chips';
export { Disclosure } from './disclosure';
export { EmptyMessage, EmptyState, LoadingState } from './empty-state';
export { Icon, type IconName } from './icon';
export { IconButton } from './icon-button';
export { Label, type Tone } from './label';
export { OverlayHost } from './overlays/overlay-host';
export {
  clearNotice,
  notify,
  notifyFailure,
  ToastClearanceContext,
  ToastHost,
} from './overlays/toast-host';
export { type MenuItem, useOverlays } from './overlays/use-overlays';
export { PillButton } from './pill-button';
export { Row } from './row';
export { RowGroup } from './row-group';
export { SelectionMark } from './selection-mark';
export { Spinner } from './spinner';
export { TextButton } from './text-button';
export { Toggle } from './toggle';
export { Touchable } from './touchable';
export { type Selection, useSelection } from './use-selection';
export { SelectButton } from './select-button';
export { Spoken } from './spoken';
export { useBackToEnd } from './use-back-to-end';
export { useIsCramped } from './use-is-cramped';
export { DOUBLE_TAP_MS } from './use-first-taps';
