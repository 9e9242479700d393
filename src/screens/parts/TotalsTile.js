import { Tile, Totals } from '../../components';
import { SPACE } from '../../theme';

/** Shots, goals and accuracy. Its test ids are `${name}-count`, `-goals` and `-accuracy`. */
export function TotalsTile({
  summary: { shots, goals, accuracy },
  name,
  compact,
  outOf,
  header,
  style,
  children,
}) {
  const testIDs = { shots: `${name}-count`, goals: `${name}-goals`, accuracy: `${name}-accuracy` };
  return (
    <Tile flush style={[{ paddingVertical: compact ? SPACE.xs : SPACE.m }, style]}>
      {header}
      <Totals {...{ shots, goals, accuracy, outOf, compact, testIDs }} />
      {children}
    </Tile>
  );
}
