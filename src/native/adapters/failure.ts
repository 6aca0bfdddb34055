/** Native failures go by their message, because minifying an Android build can change their code. */
export function failureSays(failure: unknown, words: RegExp): boolean {
  return words.test(String(failure));
}
