import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button, Inline, Meters, Text, Tile } from '../../components';
import { findDrill } from '../../content';
import { setInsightHidden } from '../../redux';
import { drillWords, joinFacts, showDrillFor } from '../parts';
import { PatternPicture, StrengthBadge, describeInsight } from '../patterns';
import { CardBottom } from './CardBottom';
import { CardTop } from './CardTop';

export function InsightCard({ insight }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { id, strength, dismissed } = insight;
  const { title, picture, explanation, meters, note } = describeInsight(t, insight);
  const drill = findDrill(insight.drillId);
  const canBeOnHome = strength !== 'better';
  const toggle = {
    testID: 'toggle-hidden',
    title: t(dismissed ? 'insights.show' : 'insights.hide'),
    onPress: () => dispatch(setInsightHidden({ id, hidden: !dismissed })),
  };
  const facts = [
    drillWords(t, drill.id).title,
    t('common.shots', { count: drill.shotCount }),
    canBeOnHome && dismissed && t('insights.hidden'),
  ];

  return (
    <Tile testID={`insight-${id}`}>
      <CardTop title={title} menuItems={canBeOnHome && [toggle]}>
        <StrengthBadge strength={strength} />
      </CardTop>
      <Inline style={styles.story}>
        <PatternPicture picture={picture} />
        <Text style={styles.explanation}>{explanation}</Text>
      </Inline>
      <Meters rows={meters} />
      {note !== '' && (
        <Text variant="detail" color="quiet">
          {note}
        </Text>
      )}
      <CardBottom quiet text={joinFacts(t, facts)}>
        <Button
          testID="do-drill"
          kind={canBeOnHome ? 'filled' : 'outlined'}
          label={t('insights.doDrill')}
          aria-label={t('insights.doDrillLabel', { title: drillWords(t, drill.id).title })}
          onPress={() => showDrillFor(navigation, insight)}
        />
      </CardBottom>
    </Tile>
  );
}

const styles = StyleSheet.create({
  story: { alignItems: 'flex-start' },
  explanation: { flex: 1 },
});
