import { useTranslation } from 'react-i18next';

import { useRoles } from '../../theme';
import { Legend } from './Legend';
import { BAR_PARTS } from './barLayout';

/** What a bar's parts mean for shots `against` a keeper or not, and its outline if it has one. */
export function BarLegend({ against, outlineName }) {
  const { t } = useTranslation();
  const roles = useRoles();
  const entries = Object.entries(BAR_PARTS).map(([part, role]) => ({
    name: t(part === 'saved' ? `spread.part.saved.${against}` : `spread.part.${part}`),
    mark: { backgroundColor: roles[role] },
  }));
  const outline = { name: outlineName, mark: { borderWidth: 1.5, borderColor: roles.quiet } };
  return <Legend entries={outlineName ? [...entries, outline] : entries} />;
}
