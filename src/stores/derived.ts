/** A selector that is worked out once per state, so all its readers share one stable result. */
export function derived<State extends object, Value extends object>(
  derive: (state: State) => Value,
): (state: State) => Value {
  const results = new WeakMap<State, Value>();
  return state => {
    const value = results.get(state) ?? derive(state);
    results.set(state, value);
    return value;
  };
}
