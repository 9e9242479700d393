import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { rehearsalZones } from '../../coach';
import { Button, Heading, Inline, Stack, Text, Tile } from '../../components';
import { REHEARSAL } from '../../content';
import { selectHistory, selectPenalty } from '../../redux';
import {
  PenaltyPicture,
  describePenaltyAdvice,
  describePenaltyNeeds,
  namesOfZone,
} from '../patterns';
import { CardBottom } from './CardBottom';

function Choice({ choice: { goals, shots }, variant, name }) {
  const { t } = useTranslation();
  return (
    <Stack accessible>
      <Text variant={variant}>{name}</Text>
      <Text variant="detail" color="quiet">
        {t('common.scored', { goals, shots })}
      </Text>
    </Stack>
  );
}

function Choices({ penalty, insights, onStart }) {
  const { t } = useTranslation();
  const history = useSelector(selectHistory);
  const { first, second, shots } = penalty;
  const { id: drillId, pressure, shotCount } = REHEARSAL;
  return (
    <>
      <Inline gap="m">
        <PenaltyPicture large penalty={penalty} />
        <Stack fill gap="s">
          <Choice choice={first} variant="value" name={namesOfZone(t, first.zone).placeTitle} />
          {second && (
            <Choice
              choice={second}
              variant="heading"
              name={t('penalty.second', namesOfZone(t, second.zone))}
            />
          )}
        </Stack>
      </Inline>
      <Text>{describePenaltyAdvice(t, penalty, insights)}</Text>
      <Text variant="detail" color="quiet">
        {t('penalty.restsOn', { shots })}
      </Text>
      <CardBottom quiet text={t('penalty.rehearsal', { count: shotCount })}>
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

export function PenaltyCard({ insights, onStart }) {
  const { t } = useTranslation();
  const penalty = useSelector(selectPenalty);
  const { first, against, isRecent } = penalty;
  return (
    <Tile testID="your-penalty">
      <Inline spread wrap gap="xs">
        <Heading variant="caption" color="quiet">
          {t('penalty.title')}
        </Heading>
        {first && (
          <Text variant="small" color="quiet">
            {t(`penalty.basis.${against}`, { context: isRecent ? 'recent' : undefined })}
          </Text>
        )}
      </Inline>
      {first ? (
        <Choices penalty={penalty} insights={insights} onStart={onStart} />
      ) : (
        <Text>{describePenaltyNeeds(t, penalty)}</Text>
      )}
    </Tile>
  );
}
