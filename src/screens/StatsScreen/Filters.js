import { useTranslation } from 'react-i18next';

import { FILTERS } from '../../coach';
import { Chip, Inline, Selector } from '../../components';

const optionsOf = (t, name) =>
  FILTERS[name].options.map((value) => ({ value, label: t(`stats.${name}.${value}`) }));

export function FilterSelector({ name, chosen, onChoose }) {
  const { t } = useTranslation();
  return (
    <Selector
      name={name}
      title={t(`stats.${name}.title`)}
      options={optionsOf(t, name)}
      chosen={chosen}
      onChoose={(option) => onChoose(name, option)}
    />
  );
}

export function FilterChips({ name, chosen, onChoose }) {
  const { t } = useTranslation();
  return (
    <Inline
      wrap
      role="radiogroup"
      aria-label={t(`stats.${name}.title`)}
      style={{ justifyContent: 'center', rowGap: 0 }}
    >
      {optionsOf(t, name).map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          testID={`${name}-${value}`}
          label={label}
          on={value === chosen}
          onPress={() => onChoose(name, value)}
        />
      ))}
    </Inline>
  );
}
