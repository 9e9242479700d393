import { useSelector } from 'react-redux';

import { findSubject } from '../../coach';
import { selectInsights } from '../../redux';

/** What a drill is being done for, and the `sessionFields` that record it. */
export function useDrillReason({ drillId, subjectId, statsFilters = null }) {
  const insight = useSelector(selectInsights).find((live) =>
    subjectId ? live.id === subjectId : live.drillId === drillId,
  );
  const subject = findSubject(subjectId ?? insight?.id);
  return { subject, insight, sessionFields: { subjectId: subject?.id ?? null, statsFilters } };
}
