export { HeatLegend, HeatThumb, Heatmap } from './Heatmap';
export { KeeperStrip } from './KeeperStrip';
export { BarLegend, TrendLegend } from './legends';
export { SpreadChart } from './SpreadChart';
export { TrendChart } from './TrendChart';
export { usePlots } from './usePlots';
