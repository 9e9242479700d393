export { BarLegend } from './BarLegend';
export { HeatLegend, Heatmap } from './Heatmap';
export { KeeperStrip } from './KeeperStrip';
export { SpreadChart } from './SpreadChart';
export { TrendChart } from './TrendChart';
export { usePlots } from './usePlots';
