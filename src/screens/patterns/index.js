export { FollowUp } from './FollowUp';
export { InsightRow, StrengthBadge } from './InsightRow';
export { Ladder, hasSteps } from './Ladder';
export { PenaltyPicture } from './PenaltyPicture';
export { PictureRow } from './PictureRow';
export { PatternPicture } from './PatternPicture';
export { useCountWarning } from './useCountWarning';
export { namesOfZone } from './weakZone';
export { describeFollowUp, describeInsight, describeStep, speakerFor } from './wording';
