// Every change to the player's data, as (data, now, input) => data. What one returns is stored in
// a single write, together with the milestones and insights that follow from it.

export * from './insights';
export * from './milestones';
export * from './profile';
export * from './sessions';
export * from './shots';
