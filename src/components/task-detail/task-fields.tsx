import { useEffect, useState } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '@/components/app-context';
import { Label, Spoken } from '@/components/ui';
import { NOTE_LIMIT, type Task, TITLE_LIMIT } from '@/domain/task';
import { limitEdit } from '@/domain/text-edit';
import { usePalette } from '@/styles/theme';

const SHOWS_COUNT_FROM = 0.9;

type Fields = Pick<Task, 'title' | 'note'>;

interface FieldProps extends TextInputProps {
  control: Control<Fields>;
  name: keyof Fields;
  limit: number;
  /** What the task holds. It is shown whenever the user isn't in the field. */
  stored: string;
  onEdit(text: string): void;
}

const LOOKS = {
  title: 'pb-1 pt-3 font-title text-[20px] leading-[28px]',
  note: 'pb-4 pt-1.5 text-[16px] leading-[22px]',
};

function Field({ control, name, limit, stored, onEdit, ...input }: FieldProps) {
  const { value, onChange, onBlur } = useController({ control, name }).field;
  const palette = usePalette();
  const [isEditing, setIsEditing] = useState(false);

  const isBehind = !isEditing && value !== stored;
  useEffect(() => {
    if (isBehind) onChange(stored);
  }, [isBehind, onChange, stored]);

  function edit(typed: string) {
    const text = limitEdit(value, name === 'title' ? typed.replace(/\r?\n/g, ' ') : typed, limit);
    onChange(text);
    onEdit(text);
  }

  return (
    <View>
      <TextInput
        {...input}
        // Important, or Tailwind's reset greys the caret of an empty field.
        className={`min-h-11 px-0 !text-ink ${LOOKS[name]}`}
        placeholderTextColor={palette.secondary}
        maxFontSizeMultiplier={2}
        multiline
        scrollEnabled={false}
        textAlignVertical="top"
        value={value}
        onChangeText={edit}
        onFocus={() => setIsEditing(true)}
        onBlur={() => {
          onBlur();
          setIsEditing(false);
        }}
      />
      {isEditing && value.length >= limit * SHOWS_COUNT_FROM && (
        <Spoken text={value.length < limit ? '' : 'No room for more'}>
          <Label variant="tag" tone="secondary" className="pb-1 text-right">
            {value.length} of {limit}
          </Label>
        </Spoken>
      )}
    </View>
  );
}

/** The title and the note, saved as they are typed. */
export function TaskFields({ taskId }: { taskId: string }) {
  const { tasks, taskEditing } = useApp();
  const title = useStore(tasks, () => tasks.get(taskId)?.title ?? '');
  const note = useStore(tasks, () => tasks.get(taskId)?.note ?? '');
  const { control } = useForm<Fields>({ defaultValues: { title, note } });
  return (
    <View>
      <Field
        control={control}
        name="title"
        aria-label="Title"
        placeholder={title}
        limit={TITLE_LIMIT}
        stored={title}
        onEdit={text => taskEditing.setTitle(taskId, text)}
        enterKeyHint="done"
        blurOnSubmit
      />
      <Field
        control={control}
        name="note"
        aria-label="Note"
        placeholder="Add a note"
        limit={NOTE_LIMIT}
        stored={note}
        onEdit={text => taskEditing.setNote(taskId, text)}
      />
    </View>
  );
}
