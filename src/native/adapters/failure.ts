/** Native failures go by their message, because minifying an Android build can change their code. */
export function failureSays(failure: unknown, words: RegExp): boolean {
  return words.test(String(failure));
}

const KNOWN_FAILURES: [RegExp, string][] = [
  [/CALENDAR permission/, 'Tearoff has no calendar access. You can allow it in Settings.'],
  [/MEDIA.LIBRARY permission/i, 'Tearoff has no photo access. You can allow it in Settings.'],
  [/(Could not|Unable to) open URL/, 'No app on this phone can open that.'],
];

/** Expo's message is a chain of causes, with class names and source lines. Users see only the last. */
export function rethrowPlainly(cause: unknown): never {
  const known = KNOWN_FAILURES.find(([words]) => failureSays(cause, words));
  const rootCause = String(cause)
    .replace(/^[\s\S]*Caused by: /, '')
    .replace(/^([\w.$]*(Exception|Error): )+| \(at \S+:\d+\)$/g, '');
  throw new Error(known?.[1] ?? rootCause, { cause });
}

/** The same adapter, with every rejection in words that a screen can show. */
export function withPlainFailures<Adapter extends object>(adapter: Adapter): Adapter {
  const members = Object.entries(adapter).map(([name, member]: [string, unknown]) => {
    if (typeof member !== 'function') return [name, member];
    const method = (...args: unknown[]) => {
      const result: unknown = member(...args);
      return result instanceof Promise ? result.catch(rethrowPlainly) : result;
    };
    return [name, method];
  });
  return Object.fromEntries(members) as Adapter;
}
