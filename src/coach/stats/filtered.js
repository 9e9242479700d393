import { againstOf, summarise } from '../counts';
import { applyFilters } from '../filters';

/** The summary of the shots that match `filters`, with their `history`. Every section shares it. */
export function countFiltered(wholeHistory, filters, today) {
  const history = applyFilters(wholeHistory, filters, today);
  return { ...summarise(history), history, filters, against: againstOf(history) };
}
