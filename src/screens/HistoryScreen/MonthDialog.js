import { useTranslation } from 'react-i18next';

import { addMonths, firstDayOfMonth } from '../../clock';
import { between } from '../../coach';
import { Chip, Dialog, Inline } from '../../components';
import { formatDay } from '../../i18n';

/** The months that have shots, and this one, newest first. */
function listMonths(history, today) {
  const months = new Set([firstDayOfMonth(today)]);
  for (let rest = history; rest.length > 0;) {
    const month = firstDayOfMonth(rest[0].day);
    months.add(month);
    rest = between(rest, addMonths(month, 1), Infinity);
  }
  return [...months].sort((a, b) => b - a);
}

export function MonthDialog({ history, today, chosen, onChoose, onCancel }) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('calendar.choose')} onCancel={onCancel}>
      <Inline wrap role="radiogroup" aria-label={t('calendar.choose')} style={{ rowGap: 0 }}>
        {listMonths(history, today).map((month) => (
          <Chip
            key={month}
            role="radio"
            testID="month-option"
            label={formatDay(t, month, 'monthShort')}
            on={month === chosen}
            onPress={() => onChoose(month)}
          />
        ))}
      </Inline>
    </Dialog>
  );
}
