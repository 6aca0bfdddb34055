import { memo, useState } from 'react';
import { Platform, Text, TextInput } from 'react-native';
import { useApp } from '@/components/app-context';
import {
  Label,
  PillButton,
  Row,
  RowGroup,
  Spinner,
  TextButton,
  useOverlays,
} from '@/components/ui';
import { splitLinks } from '@/domain/details';
import type { Task } from '@/domain/task';
import { useHandOff } from './use-hand-off';

const LINES_AT_FIRST = 12;
/** Folding away only a line or two would save no room. */
const FOLDS_FROM_LINES = 18;

function LinkedText({ text, lines }: { text: string; lines?: number }) {
  const { openLink } = useHandOff();
  return (
    <Label testID="recognized-text" selectable numberOfLines={lines} className="mx-4 my-3">
      {splitLinks(text).map(({ text, url }, index) =>
        url === null ? (
          text
        ) : (
          <Text
            key={index}
            role="link"
            className="text-accent-ink underline"
            onPress={() => openLink(url)}>
            {text}
          </Text>
        ),
      )}
    </Label>
  );
}

/** On iOS a selectable text can only be copied whole, while a read-only field lets a part be chosen. */
function SelectTextRow({ text }: { text: string }) {
  const { sheet } = useOverlays();
  const field = (
    <TextInput
      aria-label="Recognized text"
      className="rounded-card bg-card p-4 text-[16px] leading-[22px] text-ink"
      multiline
      readOnly
      scrollEnabled={false}
      value={text}
    />
  );
  return (
    <Row
      icon="text-outline"
      title="Select text"
      onPress={() => sheet('Select text', () => field)}
    />
  );
}

type Recognized = Pick<Task, 'id' | 'ocrText' | 'ocrState'>;

function RecognitionRow({ id, ocrText, ocrState }: Recognized) {
  const { recognition } = useApp();
  const recognize = () => recognition.recognize(id);

  switch (ocrState) {
    case 'pending':
      return (
        <Row icon="scan-outline" title="Recognizing text…">
          <Spinner />
        </Row>
      );
    case 'failed':
      return (
        <Row
          destructive
          icon="warning-outline"
          title="Text recognition failed"
          detail={ocrText ? 'The earlier text is kept.' : undefined}>
          <PillButton compact title="Retry" onPress={recognize} />
        </Row>
      );
    default:
      return <Row icon="scan-outline" title="Recognize text" onPress={recognize} />;
  }
}

export const RecognizedText = memo(function RecognizedText({
  hasSlice,
  ...task
}: Recognized & { hasSlice: boolean }) {
  const { ocrText: text, ocrState } = task;
  const { copy } = useHandOff();
  const [showsAll, setShowsAll] = useState(false);
  const isFolded = !showsAll && !!text && text.split('\n').length >= FOLDS_FROM_LINES;
  if (!text && !hasSlice) return null;

  return (
    <RowGroup
      title="Recognized text"
      action={!!text && <TextButton compact title="Copy" onPress={() => copy(text, 'the text')} />}>
      {!!text && <LinkedText text={text} lines={isFolded ? LINES_AT_FIRST : undefined} />}
      {isFolded && <TextButton compact title="Show all text" onPress={() => setShowsAll(true)} />}
      {ocrState === 'empty' && (
        <Label tone="secondary" className="mx-4 my-3.5">
          No text found
        </Label>
      )}
      {!!text && Platform.OS === 'ios' && <SelectTextRow text={text} />}
      {hasSlice && <RecognitionRow {...task} />}
    </RowGroup>
  );
});
