/** Records every later `setTimeout`. Returns a function that cancels those still pending. */
export function trackTimeouts(): () => void {
  const { setTimeout, clearTimeout } = globalThis;
  const timeouts: ReturnType<typeof setTimeout>[] = [];
  globalThis.setTimeout = new Proxy(setTimeout, {
    apply(target, thisArgument, args) {
      const timeout = Reflect.apply(target, thisArgument, args);
      timeouts.push(timeout);
      return timeout;
    },
  });
  return () => timeouts.splice(0).forEach((timeout) => clearTimeout(timeout));
}
