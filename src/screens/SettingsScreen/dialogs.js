import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { parseProfileNumber } from '../../coach';
import { Dialog, Field, Text } from '../../components';
import { resetEverything } from '../../redux';
import { ProfileChoices, ProfileNumberField } from '../parts';

const RESET_WORD = 'RESET';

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

export function ResetDialog({ onCancel }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [typed, setTyped] = useState('');
  const reset = {
    testID: 'confirm',
    color: 'error',
    label: t('settings.resetConfirm'),
    disabled: typed.trim().toUpperCase() !== RESET_WORD,
    onPress: () => dispatch(resetEverything()),
  };
  return (
    <Dialog typing title={t('settings.reset')} actions={[reset]} onCancel={onCancel}>
      <Text>{t('settings.resetText')}</Text>
      <Field
        testID="reset-input"
        label={t('settings.resetLabel', { word: RESET_WORD })}
        autoCapitalize="characters"
        value={typed}
        onChangeText={setTyped}
      />
    </Dialog>
  );
}
