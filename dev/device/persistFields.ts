/** Backs fields of `target` with `localStorage`, so that they survive a reload as system state survives a restart. */
export function persistFields<Target extends object>(
  target: Target,
  keyPrefix: string,
  fieldNames: (keyof Target & string)[],
): void {
  for (const fieldName of fieldNames) {
    const key = `dev.${keyPrefix}.${fieldName}`;
    const initialValue = target[fieldName];
    Object.defineProperty(target, fieldName, {
      get: () => {
        const json = localStorage.getItem(key);
        return json === null ? initialValue : JSON.parse(json);
      },
      set: (value) => localStorage.setItem(key, JSON.stringify(value)),
    });
  }
}
