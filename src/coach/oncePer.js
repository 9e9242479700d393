/** Remembers what `work` makes of each value. Sessions, shots and histories never change in place. */
export function oncePer(work) {
  const known = new WeakMap();
  return (value) => {
    let result = known.get(value);
    if (result === undefined) known.set(value, (result = work(value)));
    return result;
  };
}
