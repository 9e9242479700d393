import * as plots from './plots';

/** { plots, unavailable }. A phone always has them; see the web twin. */
export const usePlots = () => ({ plots, unavailable: false });
