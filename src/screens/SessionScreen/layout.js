import { useCompact, useTightScale, useUsableHeight } from '../../theme';

const SHORTEST_WITH_STRIP = 620;
const SHORTEST_WITH_STAGE = 556;
const DRILL_WORDS_HEIGHT = 80;

/**
 * What Session has room for. It follows the window and the kind of session, never the shots, so no
 * control moves between them. As the window shortens, the extras fold away before the pad shrinks.
 */
export function useSessionLayout({ pressure, drill }) {
  const textScale = useTightScale();
  const forLargerText = drill ? Math.ceil(DRILL_WORDS_HEIGHT * (textScale - 1)) : 0;
  const height = useUsableHeight() - forLargerText;
  const isRoomy = !useCompact();
  const isTiny = height < SHORTEST_WITH_STAGE;
  const stageHeight = pressure && drill ? (isRoomy ? 150 : 140) : isRoomy ? 116 : 96;
  return {
    isRoomy,
    isTiny,
    hasStrip: height >= SHORTEST_WITH_STRIP,
    stageHeight: stageHeight + forLargerText,
    outcomeHeight: isRoomy ? 96 : isTiny ? 48 : 60,
    // A plain pressure session has room for its timer over Ready, and for a large countdown.
    hasTallActions: isRoomy && !drill,
  };
}
