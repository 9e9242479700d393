import { COACH_CHECKS } from '../../test/coachChecks';
import { HISTORY_CHECKS } from '../../test/historyChecks';
import { launch } from '../../test/nativePlayer';
import { PITCH_CHECKS } from '../../test/pitchChecks';

test.each(Object.entries({ ...PITCH_CHECKS, ...HISTORY_CHECKS, ...COACH_CHECKS }))(
  '%s',
  (_name, check) => check(launch),
);
