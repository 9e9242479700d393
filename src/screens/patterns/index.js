export { InsightRow, StrengthBadge } from './InsightRow';
export { PenaltyPicture } from './PenaltyPicture';
export * from './penaltyWording';
export { PictureRow } from './PictureRow';
export { PatternPicture } from './pictures';
export { describeLosses, namesOfZone } from './weakZone';
export { describeFollowUp, describeInsight, joinSentences, speakerFor } from './wording';
