import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DAYS_A_WEEK, accuracyOf } from '../../coach';
import { Icon, Inline, Ring, Stack, Text, Tile } from '../../components';
import { selectHistory, selectProfile, selectStreak, selectToday } from '../../redux';
import { useCompact } from '../../theme';

function Streak() {
  const { t } = useTranslation();
  const { weeks, daysThisWeek } = useSelector(selectStreak);
  const week = daysThisWeek > DAYS_A_WEEK ? 'home.daysOver' : 'home.days';
  return (
    <Stack testID="streak" accessible>
      <Inline gap="xs">
        <Icon name="fire" color={weeks > 0 ? 'good' : 'quiet'} />
        <Text variant="heading" style={{ flex: 1 }}>
          {t('home.streak', { weeks })}
        </Text>
      </Inline>
      <Text variant="detail" color="quiet">
        {t(week, { days: daysThisWeek, needed: DAYS_A_WEEK })}
      </Text>
    </Stack>
  );
}

export function Today() {
  const { t } = useTranslation();
  const { dailyTarget } = useSelector(selectProfile);
  const score = useSelector(selectHistory).scoreOn(useSelector(selectToday));
  const { shots, goals } = score;
  const label = t('home.ring', { shots, dailyTarget });
  return (
    <Tile>
      <Inline testID="today" gap="l">
        <Ring reached={shots} needed={dailyTarget} label={label} size={useCompact() ? 96 : 114}>
          <Text variant={shots < 1000 ? 'figure' : 'value'} allowFontScaling={false}>
            {shots}
          </Text>
          <Text variant="small" color="quiet" allowFontScaling={false}>
            {t('home.ofTarget', { dailyTarget })}
          </Text>
        </Ring>
        <Stack fill gap="m">
          <Stack accessible>
            <Text variant="heading">
              {shots >= dailyTarget
                ? t('home.goalMet')
                : t('home.toGo', { count: dailyTarget - shots })}
            </Text>
            <Text variant="detail" color="quiet">
              {shots === 0
                ? t('home.noneToday')
                : t('home.soFar', { count: goals, accuracy: accuracyOf(score) })}
            </Text>
          </Stack>
          <Streak />
        </Stack>
      </Inline>
    </Tile>
  );
}
