/** Remembers what `work` makes of each list. Shots and histories never change in place. */
export function oncePer(work) {
  const known = new WeakMap();
  return (list) => {
    let result = known.get(list);
    if (result === undefined) known.set(list, (result = work(list)));
    return result;
  };
}
