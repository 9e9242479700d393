import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Dialog, Field, Text } from '../../components';
import { resetEverything } from '../../redux';

const RESET_WORD = 'RESET';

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
