export { BarLegend } from './BarLegend';
export { DirectionBars } from './DirectionBars';
export { HeatLegend, HeatThumb, Heatmap } from './Heatmap';
export { HeightBars } from './HeightBars';
export { KeeperStrip } from './KeeperStrip';
export { TrendChart } from './TrendChart';
export { usePlots } from './usePlots';
