import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseProfileNumber } from '../../coach';
import { Choices, Dialog } from '../../components';
import { LANGUAGES } from '../../i18n';
import { ProfileChoices, ProfileNumberField } from '../parts';

/** `value` is what Save would store, or null while there is nothing valid. */
function FieldDialog({ field, value, onSave, ...props }) {
  const { t } = useTranslation();
  const save = {
    testID: 'confirm',
    label: t('common.save'),
    disabled: value === null,
    onPress: () => onSave(value),
  };
  return <Dialog title={t(`profile.${field}.name`)} actions={[save]} {...props} />;
}

export function ChoiceDialog({ initial, ...props }) {
  const [value, setValue] = useState(initial);
  return (
    <FieldDialog value={value} {...props}>
      <ProfileChoices field={props.field} chosen={value} onChoose={setValue} />
    </FieldDialog>
  );
}

/** A choice applies at once. Each language has its own name, for a player who cannot read this one. */
export function LanguageDialog({ initial, onSave, onCancel }) {
  const { t } = useTranslation();
  const options = [
    { value: 'phone', title: t('profile.language.phone') },
    ...Object.entries(LANGUAGES).map(([value, { name }]) => ({ value, title: name })),
  ];
  return (
    <Dialog title={t('profile.language.name')} onCancel={onCancel}>
      <Choices
        label={t('profile.language.name')}
        options={options}
        chosen={initial ?? 'phone'}
        onChoose={(value) => onSave(value === 'phone' ? null : value)}
      />
    </Dialog>
  );
}

export function NumberDialog({ initial, ...props }) {
  const [typed, setTyped] = useState(String(initial));
  return (
    <FieldDialog typing value={parseProfileNumber(props.field, typed)} {...props}>
      <ProfileNumberField autoFocus field={props.field} value={typed} onChangeText={setTyped} />
    </FieldDialog>
  );
}
