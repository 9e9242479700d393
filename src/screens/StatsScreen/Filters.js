import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FILTERS } from '../../coach';
import { Chip, Inline, Selector } from '../../components';
import { SPACE, themedStyles } from '../../theme';

const optionsOf = (t, name) =>
  FILTERS[name].options.map((value) => ({ value, label: t(`stats.${name}.${value}`) }));

function FilterSelector({ name, chosen, onChoose }) {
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

export function FilterSelectors({ filters, inBody, onChoose }) {
  const styles = useStyles();
  const names = Object.keys(FILTERS).filter((name) => !FILTERS[name].hasOwnControl);
  return (
    <View style={[styles.selectors, inBody && styles.inBody]}>
      {names.map((name) => (
        <FilterSelector key={name} name={name} chosen={filters[name]} onChoose={onChoose} />
      ))}
    </View>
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

const useStyles = themedStyles((roles) => ({
  selectors: {
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderColor: roles.line,
    backgroundColor: roles.surface,
  },
  inBody: { marginHorizontal: -SPACE.s, marginTop: -SPACE.s },
}));
