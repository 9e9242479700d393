import { useSelector } from 'react-redux';

import { conditionToCount, evidenceFor, findSubject } from '../../coach';
import { findDrill } from '../../content';
import {
  selectFollowUps,
  selectHistory,
  selectInsights,
  selectNextKeeper,
  selectToday,
} from '../../redux';

/**
 * What a drill is being done for, and the `sessionFields` that record it. With no `subjectId`, it
 * counts for the open problem whose drill it is. The subject's card speaks for it if there is one;
 * only otherwise is the `evidence` that of the bar under `statsFilters`.
 */
export function useDrillReason({ drillId, subjectId, statsFilters }) {
  const [history, today] = [useSelector(selectHistory), useSelector(selectToday)];
  const keeper = useSelector(selectNextKeeper);
  const followUps = useSelector(selectFollowUps);
  const insight = useSelector(selectInsights).find((live) =>
    subjectId
      ? live.id === subjectId
      : live.strength !== 'better' && [live.drillId, live.ownDrillId].includes(drillId),
  );
  const subject = findSubject(subjectId ?? insight?.id);
  if (!subject) return { sessionFields: {} };

  const followUp = followUps.find(({ id }) => id === subject.id);
  const filters = (!insight && !followUp && statsFilters) || null;
  const evidence = followUp ? null : evidenceFor(subject, history, today, filters);
  const { pressure, needsKeeper = false } = findDrill(drillId);
  const coming = { drillId, pressure, keeper: needsKeeper || keeper };
  return {
    subject,
    insight,
    followUp,
    evidence: filters && evidence.count,
    needs: conditionToCount(subject, (followUp ?? evidence).conditions, coming),
    sessionFields: { subjectId: subject.id, statsFilters: filters },
  };
}
