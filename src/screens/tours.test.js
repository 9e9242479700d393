import { screen } from '@testing-library/react-native';

import { launch, textOf } from '../../test/nativePlayer';
import { TOURS, takeTour } from '../../test/tours';

// A missing string or value fails any test: see test/missingWords.js.

test.each(Object.entries(TOURS))('%s is all in Spanish on a Spanish phone', (_name, tour) =>
  takeTour(
    launch,
    tour,
    () => expect(textOf(screen.root, ' ')).not.toMatch(/\b(the|your?|shots?|goals?|of|and)\b/i),
    { locale: 'es-AR' },
  ),
);
