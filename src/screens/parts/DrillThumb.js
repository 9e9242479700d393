import { ownZoneOf } from '../../coach';
import { GoalThumb } from '../../components';
import { useRoles } from '../../theme';

/** A goal's `fillOf` for a drill. In a one-zone drill, the two other zones are pale. */
export function useDrillFill(drill) {
  const { primary, savedBar } = useRoles();
  const ownZone = ownZoneOf(drill);
  return (zone) =>
    drill.targetZones.includes(zone) && (ownZone && zone !== ownZone ? savedBar : primary);
}

export const DrillThumb = ({ drill, ...props }) => (
  <GoalThumb fillOf={useDrillFill(drill)} {...props} />
);
