import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectConditionToCount } from '../../redux';

/** Before the open session's first kick: why its kicks could not be followed up, or else null. */
export function useCountWarning() {
  const { t } = useTranslation();
  const needs = useSelector(selectConditionToCount);
  return needs && t(`followUp.warning.${needs}`);
}
