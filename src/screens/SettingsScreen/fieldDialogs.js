import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseProfileNumber } from '../../coach';
import { Dialog } from '../../components';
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

export function NumberDialog({ initial, ...props }) {
  const [typed, setTyped] = useState(String(initial));
  return (
    <FieldDialog typing value={parseProfileNumber(props.field, typed)} {...props}>
      <ProfileNumberField autoFocus field={props.field} value={typed} onChangeText={setTyped} />
    </FieldDialog>
  );
}
