import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { directionOf, rehearsalZones } from '../../coach';
import { Button, Inline, Stack, Text, Tile } from '../../components';
import { REHEARSAL } from '../../content';
import { selectHistory, selectPenalty } from '../../redux';
import { PenaltyPicture } from '../patterns';
import { CardBottom } from './CardBottom';

function describePromise(t, { expected, countdown, isAtEmptyGoal }) {
  if (isAtEmptyGoal) return t('penalty.atEmptyGoal');
  const tenths = Math.round(expected / 10);
  if (tenths === 0) return t('penalty.noRate');
  if (!countdown) return t('penalty.rate', { tenths });
  const { goals, shots, isAtZone } = countdown;
  return t(isAtZone ? 'penalty.countdown' : 'penalty.countdownAnywhere', { tenths, goals, shots });
}

function Choice({ choice: { goals, shots, isRecent }, variant, name }) {
  const { t } = useTranslation();
  return (
    <Stack accessible>
      <Text variant={variant}>{name}</Text>
      <Text variant="detail" color="quiet">
        {t(isRecent ? 'penalty.scoredLately' : 'common.scored', { goals, shots })}
      </Text>
    </Stack>
  );
}

function Choices({ penalty, onStart }) {
  const { t } = useTranslation();
  const history = useSelector(selectHistory);
  const { first, second } = penalty;
  const { id: drillId, pressure } = REHEARSAL;
  return (
    <>
      <Inline gap="m">
        <PenaltyPicture large penalty={penalty} />
        <Stack fill gap="xs">
          <Choice choice={first} variant="value" name={t(`zone.name.${first.zone}`)} />
          {second ? (
            <Choice
              choice={second}
              variant="heading"
              name={t('penalty.second', { place: t(`zone.place.${second.zone}`) })}
            />
          ) : (
            <Text variant="label">{t(`penalty.onlyOn.${directionOf(first.zone)}`)}</Text>
          )}
        </Stack>
      </Inline>
      <CardBottom text={describePromise(t, penalty)}>
        <Button
          testID="rehearse"
          kind="plain"
          icon="play"
          label={t('penalty.rehearse')}
          onPress={() =>
            onStart({ drillId, pressure, targetZones: rehearsalZones(penalty, history) })
          }
        />
      </CardBottom>
    </>
  );
}

export function PenaltyCard({ onStart }) {
  const { t } = useTranslation();
  const penalty = useSelector(selectPenalty);
  const { first, shotsNeeded: count } = penalty;
  return (
    <Tile testID="your-penalty">
      {first ? (
        <Choices penalty={penalty} onStart={onStart} />
      ) : (
        <Text>{count > 0 ? t('penalty.needsShots', { count }) : t('penalty.needsZone')}</Text>
      )}
    </Tile>
  );
}
