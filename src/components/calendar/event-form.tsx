import { Controller, useForm, useWatch } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { useApp } from '@/components/app-context';
import { Chips, Label, PillButton, Spoken } from '@/components/ui';
import type { EventDraft } from '@/domain/calendar-event';
import { causeOf } from '@/domain/failure';
import { hasPassed, hasTimeOfDay, toLocalTime } from '@/domain/local-time';
import { TITLE_LIMIT } from '@/domain/task';
import { limitEdit } from '@/domain/text-edit';
import { DateTimeRows } from './date-time-rows';

const DURATIONS = [
  { value: 15, title: '15 min' },
  { value: 30, title: '30 min' },
  { value: 60, title: '1 h' },
  { value: 120, title: '2 h' },
];

interface EventFormProps {
  draft: EventDraft;
  calendarName: string;
  onTitleEdit(title: string): void;
  /** A rejection is shown in the form, which keeps what was typed. */
  onSubmit(draft: EventDraft): Promise<void>;
}

function FieldName({ children }: { children: string }) {
  return (
    <Label variant="smallStrong" tone="secondary">
      {children}
    </Label>
  );
}

function FieldError({ message }: { message: string | undefined }) {
  return (
    !!message && (
      <Spoken alert text={message}>
        <Label variant="small" tone="danger">
          {message}
        </Label>
      </Spoken>
    )
  );
}

export function EventForm({ draft, calendarName, onTitleEdit, onSubmit }: EventFormProps) {
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: draft });
  const start = useWatch({ control, name: 'start' });
  const isPast = hasPassed(start, toLocalTime(useApp().device.now(), true));

  const submit = handleSubmit(values =>
    onSubmit(values).catch((error: unknown) =>
      setError('root', { message: `Couldn't add the event. ${causeOf(error)}` }),
    ),
  );

  return (
    <>
      <View className="gap-1.5">
        <FieldName>Event title</FieldName>
        <Controller
          control={control}
          name="title"
          rules={{ validate: title => title.trim() !== '' || 'Give the event a title.' }}
          render={({ field }) => (
            <TextInput
              aria-label="Event title"
              value={field.value}
              onChangeText={text => {
                const title = limitEdit(field.value, text, TITLE_LIMIT);
                field.onChange(title);
                onTitleEdit(title);
              }}
              returnKeyType="done"
              maxFontSizeMultiplier={2}
              className="min-h-[52px] rounded-card bg-card px-4 text-[16px] text-ink"
            />
          )}
        />
        <FieldError message={formState.errors.title?.message} />
      </View>
      <Controller
        control={control}
        name="start"
        render={({ field }) => <DateTimeRows value={field.value} onChange={field.onChange} />}
      />
      {hasTimeOfDay(start) && (
        <View>
          <FieldName>Duration</FieldName>
          <Controller
            control={control}
            name="durationMinutes"
            render={({ field }) => (
              <Chips
                label="Duration"
                options={DURATIONS}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </View>
      )}
      <Label variant="small" tone="secondary">
        Goes in your “{calendarName}” calendar, which you can change in Settings.{' '}
        {isPast ? 'That time has passed, so no alert will come.' : 'It has an alert.'}
      </Label>
      <FieldError message={formState.errors.root?.message} />
      <PillButton title="Add event" busy={formState.isSubmitting} onPress={() => void submit()} />
    </>
  );
}
