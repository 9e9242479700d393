import { Tappable, Tile, Totals } from '../../components';
import { SPACE } from '../../theme';

/**
 * Shots, goals and accuracy, with the test ids `${name}-count`, `-goals` and `-accuracy`. With
 * `button`, Tappable props, they can be pressed.
 */
export function TotalsTile({ summary, name, compact, outOf, button, header, style, children }) {
  const { shots, goals, accuracy } = summary;
  const testIDs = { shots: `${name}-count`, goals: `${name}-goals`, accuracy: `${name}-accuracy` };
  const totals = <Totals {...{ shots, goals, accuracy, outOf, compact, testIDs }} />;
  return (
    <Tile flush style={[{ paddingVertical: compact ? SPACE.xs : SPACE.m }, style]}>
      {header}
      {button ? <Tappable {...button}>{totals}</Tappable> : totals}
      {children}
    </Tile>
  );
}
