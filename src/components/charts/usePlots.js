import * as plots from './plots';

/** A phone always has the plots. A browser may not: see the web twin. */
export const usePlots = () => plots;
