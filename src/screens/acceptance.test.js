import { ACCEPTANCE_CHECKS } from '../../test/acceptance';
import { launch } from '../../test/nativePlayer';

test.each(Object.entries(ACCEPTANCE_CHECKS))('%s', (_name, check) => check(launch));
