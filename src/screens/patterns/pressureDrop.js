import { allTimeNote, gapMeters, gapNumbers } from './gap';

export default {
  picture: () => ({ icon: 'timer-outline' }),
  numbers: gapNumbers,
  meters: gapMeters,
  note: allTimeNote,
  checkingSession: { pressure: true },
};
