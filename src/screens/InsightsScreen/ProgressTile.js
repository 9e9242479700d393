import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { nameOfConditions } from '../../coach';
import { Heading, Inline, Meter, Text, Tile } from '../../components';
import { formatDay } from '../../i18n';
import { selectHasDipInForm, selectProgress } from '../../redux';

function Third({ third: { firstDay, lastDay, accuracy }, color }) {
  const { t } = useTranslation();
  const [first, last] = [firstDay, lastDay].map((day) => formatDay(t, day, 'short'));
  return (
    <Inline accessible>
      <Text variant="detail" color="quiet" tight style={styles.dates}>
        {t('progress.dates', { first, last })}
      </Text>
      <Meter percent={accuracy} color={color} style={styles.meter} />
      <Text variant="label" tight style={styles.percent}>
        {t('common.percent', { value: accuracy })}
      </Text>
    </Inline>
  );
}

function sentenceOf(t, { verdict, daysNeeded, quoted, cause }) {
  if (verdict === null) return t('progress.daysNeeded', { count: daysNeeded });
  if (cause) return t(`progress.cause.${cause}`);
  return quoted ? null : t('progress.nothingAlike');
}

/** Answers "Am I getting better?". Beside a dip in form, it says that it takes the longer view. */
export function ProgressTile() {
  const { t } = useTranslation();
  const progress = useSelector(selectProgress);
  const headlines = useSelector(selectHasDipInForm) ? 'besideDip' : 'headline';
  const { verdict, quoted } = progress;
  const sentence = sentenceOf(t, progress);
  return (
    <Tile testID="progress">
      <Inline spread wrap style={styles.top}>
        <Heading>{t(verdict ? `progress.${headlines}.${verdict}` : 'progress.question')}</Heading>
        {quoted && (
          <Text variant="small" color="quiet">
            {t(`progress.conditions.${nameOfConditions(quoted.conditions)}`)}
          </Text>
        )}
      </Inline>
      {quoted && <Third third={quoted.before} color="savedBar" />}
      {quoted && <Third third={quoted.after} color={verdict === 'up' ? 'good' : 'primary'} />}
      {sentence && <Text>{sentence}</Text>}
    </Tile>
  );
}

const styles = StyleSheet.create({
  top: { rowGap: 0 },
  dates: { flex: 3 },
  meter: { flex: 4 },
  percent: { minWidth: 44, textAlign: 'right' },
});
