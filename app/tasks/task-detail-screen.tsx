import { type ReactNode, useDeferredValue } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useApp } from '@/components/app-context';
import { CalendarRow } from '@/components/calendar/calendar-row';
import { PushedPage } from '@/components/shell/pushed-page';
import { SummaryGroup } from '@/components/summary/summary-group';
import { DetailsGroup } from '@/components/task-detail/details-group';
import { DueRow } from '@/components/task-detail/due-row';
import { NextScreenshotButton } from '@/components/task-detail/next-screenshot-button';
import { OriginalGroup } from '@/components/task-detail/original-group';
import { RecognizedText } from '@/components/task-detail/recognized-text';
import { SlicePreview } from '@/components/task-detail/slice-preview';
import { TaskFields } from '@/components/task-detail/task-fields';
import { useFindings } from '@/components/task-detail/use-findings';
import { useHandOff } from '@/components/task-detail/use-hand-off';
import { useShownTask } from '@/components/task-detail/use-shown-task';
import { useSliceFile } from '@/components/task-detail/use-slice-file';
import { useDeleteTask } from '@/components/tasks/use-delete-task';
import { TOGGLES, useToggleDone } from '@/components/tasks/use-toggle-done';
import { IconButton, PillButton, Row, RowGroup } from '@/components/ui';
import { pictureOf } from '@/domain/slice-picture';
import type { Task } from '@/domain/task';
import { GUTTER } from '@/styles/theme';
import type { ScreenProps } from '../navigation/routes';

/** Room between the caret and the keyboard, for a field's count of characters. */
const CARET_CLEARANCE = 56;
const CONTENT = { paddingHorizontal: GUTTER, paddingBottom: GUTTER };

/** The fields follow what is typed by themselves, so a keystroke renders nothing else. */
const withoutTypedText = ({ title, titleEdited, note, ...rest }: Task) => rest;

/** The top of the page is drawn first, and what lies under it as the screen slides in. */
function BelowTheFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}

interface TaskPageProps {
  task: ReturnType<typeof withoutTypedText>;
  justSaved?: boolean;
}

function TaskPage({ task, justSaved }: TaskPageProps) {
  const { id, dueAt, status, ocrText, ocrState, sourceAssetId, sourceFileName } = task;
  const { details, suggestedDue } = useFindings(task);
  const { isLost, reportLost } = useSliceFile(task);
  const { shareSlice } = useHandOff();
  const toggleDone = useToggleDone();
  const deleteTask = useDeleteTask();
  const { tasks } = useApp();

  function withWholeTask(act: (task: Task) => unknown) {
    const whole = tasks.get(id);
    if (whole) act(whole);
  }

  const actions = (
    <>
      {!isLost && (
        <IconButton
          bare
          icon={Platform.OS === 'android' ? 'share-social-outline' : 'share-outline'}
          label="Share"
          onPress={() => shareSlice(task.sliceUri)}
        />
      )}
      <IconButton
        bare
        icon="trash-outline"
        label="Delete"
        onPress={() => withWholeTask(deleteTask)}
      />
    </>
  );
  const footer = (
    <View className="flex-row gap-2">
      {justSaved && <NextScreenshotButton after={sourceAssetId} />}
      <PillButton
        grow
        look={status === 'open' ? 'primary' : 'neutral'}
        title={TOGGLES[status].title}
        onPress={() => withWholeTask(toggleDone)}
      />
    </View>
  );

  return (
    <PushedPage title={status === 'open' ? 'Task' : 'Done'} actions={actions} footer={footer}>
      <KeyboardAwareScrollView
        bottomOffset={CARET_CLEARANCE}
        contentContainerStyle={CONTENT}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled">
        {isLost ? (
          <RowGroup>
            <Row
              icon="image-outline"
              title="The slice's picture is missing"
              detail="The rest of the task is still here."
            />
          </RowGroup>
        ) : (
          <SlicePreview taskId={id} {...pictureOf(task)} onError={reportLost} />
        )}
        <TaskFields taskId={id} />
        <RowGroup>
          <DueRow id={id} dueAt={dueAt} status={status} suggestedDue={suggestedDue} />
          <CalendarRow task={task} suggestedDue={suggestedDue} />
        </RowGroup>
        <BelowTheFold>
          <DetailsGroup id={id} dueAt={dueAt} details={details} suggestedDue={suggestedDue} />
          <RecognizedText id={id} ocrText={ocrText} ocrState={ocrState} hasSlice={!isLost} />
          <SummaryGroup task={task} />
          <OriginalGroup sourceAssetId={sourceAssetId} sourceFileName={sourceFileName} />
        </BelowTheFold>
      </KeyboardAwareScrollView>
    </PushedPage>
  );
}

export function TaskDetailScreen({ route: { params } }: ScreenProps<'TaskDetail'>) {
  const task = useShownTask(params.taskId, withoutTypedText);
  if (!task) return <PushedPage title="Task" />;
  return <TaskPage key={task.id} task={task} justSaved={params.justSaved} />;
}
