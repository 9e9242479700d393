import { joinFacts } from '../../i18n';

const describeRecords = (t, records) => ({
  testID: 'new-record',
  icon: 'medal-outline',
  iconColor: 'award',
  title: t('summary.newRecords', { count: records.length }),
  description: joinFacts(
    t,
    records.map(({ key, goals }) => t(`summary.record.${key}`, { count: goals })),
  ),
});

/**
 * The best of goodNewsOf() first, each as { testID, icon, iconColor, title, description }. It names
 * two bests at most, or one if it `isBrief`, and a record is always among them.
 */
export function describeGoodNews(t, { isBestAtDrill, records, usualBeaten }, isBrief) {
  const bestAtDrill = { testID: 'best-at-drill', title: t('summary.bestAtDrill') };
  if (records.length > 0) {
    const first = describeRecords(t, records.slice(0, 1));
    if (isBrief) return [first];
    return isBestAtDrill ? [bestAtDrill, first] : [describeRecords(t, records)];
  }
  if (isBestAtDrill) return [bestAtDrill];
  if (usualBeaten === null) return [];
  const title = t('summary.aboveUsual', { usual: usualBeaten });
  return [{ testID: 'above-usual', icon: 'trending-up', iconColor: 'good', title }];
}
