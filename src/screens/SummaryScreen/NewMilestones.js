import { useTranslation } from 'react-i18next';

import { Caption, Row, Tile } from '../../components';

export function NewMilestones({ milestones }) {
  const { t } = useTranslation();
  if (milestones.length === 0) return null;
  return (
    <>
      <Caption>{t('summary.milestones', { count: milestones.length })}</Caption>
      <Tile flush>
        {milestones.map(({ key, icon }) => (
          <Row
            key={key}
            testID={`new-${key}`}
            icon={icon}
            iconColor="good"
            title={t(`milestones.names.${key}`)}
          />
        ))}
      </Tile>
    </>
  );
}
