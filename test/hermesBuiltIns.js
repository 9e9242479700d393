const { MISSING_GLOBALS, MISSING_METHODS, MISSING_STATICS } = require('./hermesGaps');

// Gives a test the built-ins of the Hermes that React Native ships, faults included.

const TypedArray = Object.getPrototypeOf(Int32Array);
const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].keys()));

for (const name of MISSING_GLOBALS) delete global[name];
for (const [owner, names] of Object.entries(MISSING_STATICS)) {
  for (const name of names) delete global[owner][name];
}
for (const { prototype } of [Array, TypedArray, Set]) {
  for (const name of MISSING_METHODS) delete prototype[name];
}
for (const name of Object.getOwnPropertyNames(iteratorPrototype)) delete iteratorPrototype[name];

// On iOS it gives parts the wrong types.
delete Intl.DateTimeFormat.prototype.formatToParts;

// Hermes reads the source by its length alone, so an iterator, a Set or a Map comes out empty.
const { from } = TypedArray;
TypedArray.from = function fromArrayLike(source, ...rest) {
  return from.call(this, source.length === undefined ? [] : source, ...rest);
};
