import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button, Inline, Text, Tile } from '../../components';
import { setInsightHidden } from '../../redux';
import { drillWords, showDrillFor } from '../parts';
import {
  FollowUp,
  Ladder,
  PatternPicture,
  StrengthBadge,
  describeInsight,
  hasSteps,
} from '../patterns';
import { CardBottom } from './CardBottom';
import { CardTop } from './CardTop';

/** An insight, with its `followUp` if it has been drilled. */
export function InsightCard({ insight, followUp }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { id, strength, dismissed } = insight;
  const { title, picture, explanation, advice } = describeInsight(t, insight);
  const canBeOnHome = strength !== 'better';
  const hasLadder = hasSteps(insight);
  const toggle = {
    testID: 'toggle-hidden',
    title: t(dismissed ? 'insights.show' : 'insights.hide'),
    onPress: () => dispatch(setInsightHidden({ id, hidden: !dismissed })),
  };
  const lastWord = canBeOnHome && dismissed ? t('insights.hidden') : advice;
  const bottom = (text) => (
    <CardBottom text={text}>
      <Button
        testID="do-drill"
        kind={canBeOnHome ? 'filled' : 'outlined'}
        label={t('insights.doDrill')}
        aria-label={t('insights.doDrillLabel', { title: drillWords(t, insight.drillId).title })}
        onPress={() => showDrillFor(navigation, insight)}
      />
    </CardBottom>
  );
  const endsOnVerdict = Boolean(followUp) && !lastWord;

  return (
    <Tile testID={`insight-${id}`}>
      <CardTop title={title} menuItems={canBeOnHome && [toggle]}>
        <StrengthBadge strength={strength} />
      </CardTop>
      <Inline>
        {!hasLadder && !followUp && <PatternPicture picture={picture} />}
        <Text style={styles.explanation}>{explanation}</Text>
      </Inline>
      {hasLadder && <Ladder insight={insight} />}
      {followUp && (
        <FollowUp
          {...{ followUp, insight }}
          brief={hasLadder}
          renderVerdict={endsOnVerdict ? bottom : undefined}
        />
      )}
      {!endsOnVerdict && bottom(lastWord)}
    </Tile>
  );
}

const styles = StyleSheet.create({ explanation: { flex: 1 } });
