import { loadSaved } from './saved';

const FAULT_MESSAGES = {
  listing: 'The photo library did not answer',
  lookUp: 'The photo library did not answer',
  rendering: 'The image could not be encoded',
  recognition: 'Text recognition failed',
  fileKeeping: 'No space left on device',
  storageWrites: 'database or disk is full',
  calendar: 'The calendar could not be changed',
  widget: 'The widget could not be updated',
};

export type FaultyPart = keyof typeof FAULT_MESSAGES;
export type SummarizerMode = 'works' | 'times-out' | 'refuses';

interface State {
  online: boolean;
  summarizer: SummarizerMode;
  recognitionHeld: boolean;
  faults: Partial<Record<FaultyPart, boolean>>;
}

/** What the phone is going through: its network, and the parts that are set to fail. */
export async function loadConditions() {
  const state = await loadSaved<State>('conditions', {
    online: true,
    summarizer: 'works',
    recognitionHeld: false,
    faults: {},
  });
  const isFaulty = (part: FaultyPart) => state.getState().faults[part] === true;

  return {
    state,
    isFaulty,
    isOnline: () => state.getState().online && navigator.onLine,
    throwIfFaulty(part: FaultyPart) {
      if (isFaulty(part)) throw new Error(FAULT_MESSAGES[part]);
    },
    handles: {
      setOnline: (online: boolean) => state.save({ online }),
      setSummarizer: (summarizer: SummarizerMode) => state.save({ summarizer }),
      holdRecognition: (recognitionHeld: boolean) => state.save({ recognitionHeld }),
      async setFault(part: FaultyPart, on: boolean) {
        const parts = Object.keys(FAULT_MESSAGES);
        if (!parts.includes(part)) throw new Error(`"${part}" is none of ${parts.join(', ')}`);
        await state.save({ faults: { ...state.getState().faults, [part]: on } });
      },
    },
  };
}

export type Conditions = Awaited<ReturnType<typeof loadConditions>>;
