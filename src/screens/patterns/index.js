export { InsightRow, StrengthBadge } from './InsightRow';
export { describePenaltyAdvice, describePenaltyNeeds } from './penaltyWording';
export { PictureRow } from './PictureRow';
export { PatternPicture, PenaltyPicture } from './pictures';
export { describeLosses, namesOfZone } from './weakZone';
export { describeFollowUp, describeInsight, joinSentences, speakerFor } from './wording';
