/** What became of one original that the user asked to delete. */
export type Fate = keyof typeof SENTENCES;

export interface DeletionReport extends Record<Fate, number> {
  /** The user cancelled a prompt, or stopped the batches. */
  stopped: boolean;
}

/** How each sentence goes on after its count, for one original and for several. */
const SENTENCES = {
  deleted: ['deleted.', 'deleted.'],
  alreadyGone: ['was already gone.', 'were already gone.'],
  failed: ["couldn't be deleted.", "couldn't be deleted."],
  unverified: [
    "couldn't be checked afterwards and stays marked.",
    "couldn't be checked afterwards and stay marked.",
  ],
  replaced: [
    'is no longer the file you marked and was left alone.',
    'are no longer the files you marked and were left alone.',
  ],
  sliceMissing: [
    "was kept because its slice couldn't be found.",
    "were kept because their slices couldn't be found.",
  ],
} as const;

export function emptyReport(): DeletionReport {
  return {
    deleted: 0,
    alreadyGone: 0,
    failed: 0,
    unverified: 0,
    replaced: 0,
    sliceMissing: 0,
    stopped: false,
  };
}

export function fellShort({ failed, unverified, replaced, sliceMissing }: DeletionReport): boolean {
  return failed + unverified + replaced + sliceMissing > 0;
}

/** "12 deleted. 2 couldn't be deleted." Empty when a cancel left everything as it was. */
export function describeReport(report: DeletionReport): string {
  const sentences = (Object.keys(SENTENCES) as Fate[])
    .filter(fate => report[fate] > 0)
    .map(fate => `${report[fate]} ${SENTENCES[fate][report[fate] === 1 ? 0 : 1]}`);
  if (report.stopped && sentences.length > 0) sentences.push('The rest are still here.');
  return sentences.join(' ');
}
