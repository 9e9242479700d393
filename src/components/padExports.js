export { Countdown, LastSeconds } from './Countdown';
export { KeeperSwitch } from './KeeperSwitch';
export { KickStrip, TinyGoal } from './KickStrip';
export { OutcomeButtons } from './OutcomeButtons';
export { describeResult, kickInWords } from './outcomes';
export { Totals } from './Totals';
export { ZonePicker } from './ZonePicker';
