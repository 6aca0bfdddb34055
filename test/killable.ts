import type { FakeDevice } from './fake-device';

/**
 * The device as one process sees it. After `kill`, its calls never happen and never answer, and it
 * hears no events, while the device itself carries on for the next launch.
 */
export function killable(phone: FakeDevice) {
  let isKilled = false;
  const never = new Promise(() => {});

  const deafened = (argument: unknown) =>
    typeof argument === 'function'
      ? (...payload: unknown[]) => isKilled || argument(...payload)
      : argument;

  function mortal<Part extends object>(part: Part): Part {
    return new Proxy(part, {
      get(target, name) {
        const member = Reflect.get(target, name);
        if (member?.constructor === Object) return mortal(member);
        if (typeof member !== 'function' || name === 'now' || name === 'uriOf') return member;
        return (...args: unknown[]) => {
          if (isKilled) return never;
          const result = member(...args.map(deafened));
          return result instanceof Promise ? result.finally(() => isKilled && never) : result;
        };
      },
    });
  }

  return { device: mortal(phone), kill: () => void (isKilled = true) };
}
