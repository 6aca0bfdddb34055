import { memo, useState } from 'react';
import { useApp } from '@/components/app-context';
import { Icon, type IconName, Label, Row, RowGroup, TextButton } from '@/components/ui';
import { type Detail, type DetailKind, linkOf } from '@/domain/details';
import type { LocalTime } from '@/domain/local-time';
import { withDecimalMark } from '@/domain/region';
import type { Task } from '@/domain/task';
import { spelledOut } from '@/domain/task-due';
import { shorten } from '@/domain/text-edit';
import { useChangeDue } from './use-change-due';
import { useHandOff } from './use-hand-off';

const ROWS_AT_FIRST = 5;
const TITLE_LIMIT = 70;

const KINDS: Record<DetailKind, { icon: IconName; verb: string; actionIcon?: IconName }> = {
  amount: { icon: 'cash-outline', verb: 'Copy', actionIcon: 'copy-outline' },
  code: { icon: 'key-outline', verb: 'Copy', actionIcon: 'copy-outline' },
  date: { icon: 'time-outline', verb: 'Make due' },
  link: { icon: 'link-outline', verb: 'Open', actionIcon: 'open-outline' },
  address: { icon: 'location-outline', verb: 'Show on a map', actionIcon: 'map-outline' },
  phone: { icon: 'call-outline', verb: 'Call', actionIcon: 'open-outline' },
  email: { icon: 'mail-outline', verb: 'Write to', actionIcon: 'create-outline' },
};

interface DetailsGroupProps extends Pick<Task, 'id' | 'dueAt'> {
  details: Detail[];
  suggestedDue: LocalTime | null;
}

export const DetailsGroup = memo(function DetailsGroup(props: DetailsGroupProps) {
  const { dueAt, suggestedDue } = props;
  const { dates, device } = useApp();
  const makeDue = useChangeDue(props);
  const handOff = useHandOff();
  const [showsAll, setShowsAll] = useState(false);

  // The Due row above shows that one already.
  const details = props.details.filter(detail => detail.value !== (dueAt ?? suggestedDue));
  if (details.length === 0) return null;
  const isFolded = !showsAll && details.length > ROWS_AT_FIRST + 1;

  function actOn({ kind, value }: Detail) {
    const url = linkOf({ kind, value });
    if (url) void handOff.openLink(url);
    else if (kind === 'address') void handOff.openMap(value);
    else if (kind === 'date') makeDue(value);
    else if (kind === 'amount') void handOff.copy(withDecimalMark(value, device.region));
    else void handOff.copy(value);
  }

  return (
    <RowGroup title="Details">
      {(isFolded ? details.slice(0, ROWS_AT_FIRST) : details).map(detail => {
        const { kind, value, text, label } = detail;
        const { icon, verb, actionIcon } = KINDS[kind];
        const title = kind === 'date' ? spelledOut(value, dates) : shorten(text, TITLE_LIMIT);
        return (
          <Row
            key={kind + value}
            icon={icon}
            title={title}
            detail={label}
            aria-label={[`${verb} ${title}`, label].filter(Boolean).join(', ')}
            onPress={() => actOn(detail)}>
            {actionIcon ? (
              <Icon name={actionIcon} size={20} tone="secondary" />
            ) : (
              <Label variant="smallStrong" tone="accent-ink" maxFontSizeMultiplier={1.3}>
                {verb}
              </Label>
            )}
          </Row>
        );
      })}
      {isFolded && (
        <TextButton
          compact
          title={`Show all ${details.length} details`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </RowGroup>
  );
});
