import decliningForm from './decliningForm';
import predictable from './predictable';
import pressureDrop from './pressureDrop';
import weakZone from './weakZone';

// What each detector provides is set out in docs/extending.md.
export const DETECTORS = Object.fromEntries(
  [predictable, weakZone, pressureDrop, decliningForm].map((detector) => [detector.type, detector]),
);
