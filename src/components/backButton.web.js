let takers = [];
const listeners = new Set();

function setTakers(next) {
  takers = next;
  listeners.forEach((listener) => listener());
}

/** A browser has no event for a press of Back, so whatever follows its history calls `press`. */
export const backButton = {
  take(onPress) {
    setTakers([...takers, onPress]);
    return () => setTakers(takers.filter((other) => other !== onPress));
  },
  isTaken: () => takers.length > 0,
  press: () => takers.at(-1)(),
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
