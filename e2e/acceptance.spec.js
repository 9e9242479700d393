import { ACCEPTANCE_CHECKS } from '../test/acceptance';
import { COACH_CHECKS } from '../test/coachChecks';
import { HISTORY_CHECKS } from '../test/historyChecks';
import { PITCH_CHECKS } from '../test/pitchChecks';
import { TOUR_CHECKS } from '../test/tours';
import { test } from './player';

const CHECKS = {
  ...ACCEPTANCE_CHECKS,
  ...PITCH_CHECKS,
  ...HISTORY_CHECKS,
  ...COACH_CHECKS,
  ...TOUR_CHECKS,
};

for (const [name, check] of Object.entries(CHECKS)) test(name, ({ launch }) => check(launch));
