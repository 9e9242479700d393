import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { compareWithEarlierDrills } from '../../coach';
import { Icon, Inline, Note, Text } from '../../components';
import { selectHistory } from '../../redux';
import { SPACE } from '../../theme';

/** How a drill went the time before, if there was one. */
export function LastTime({ session }) {
  const { t } = useTranslation();
  const comparison = compareWithEarlierDrills(useSelector(selectHistory), session);
  if (!comparison) return null;
  const { last, lastKeeper, isBest } = comparison;
  const against = lastKeeper === session.keeper ? 'same' : lastKeeper ? 'keeper' : 'empty';
  return (
    <Note testID="last-time" style={{ marginHorizontal: SPACE.l, paddingVertical: SPACE.m }}>
      <Inline>
        <Icon name={isBest ? 'trending-up' : 'history'} color={isBest ? 'good' : 'primary'} />
        <Text style={{ flex: 1 }}>
          {isBest && <Text variant="strong">{`${t('summary.best')} `}</Text>}
          {t(`summary.lastTime.${against}`, last)}
        </Text>
      </Inline>
    </Note>
  );
}
