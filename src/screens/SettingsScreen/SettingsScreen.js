import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { PROFILE_CHOICES } from '../../coach';
import { Caption, Row, SwitchRow, Text, Tile } from '../../components';
import { LANGUAGES } from '../../i18n';
import { editProfile, selectProfile } from '../../redux';
import { ResetDialog, Screen } from '../parts';
import { ChoiceDialog, LanguageDialog, NumberDialog } from './fieldDialogs';

const GROUPS = {
  profile: { foot: 'shoe-cleat', level: 'stairs-up', goal: 'bullseye-arrow' },
  training: { dailyTarget: 'calendar-check', pressureSeconds: 'timer-outline' },
  app: { language: 'translate' },
};

const VALUE = { maxWidth: 112, textAlign: 'right' };

function valueInWords(t, field, value) {
  if (field === 'language') return LANGUAGES[value]?.name ?? t('profile.language.phone');
  if (field in PROFILE_CHOICES) return t(`profile.${field}.${value}.title`);
  return t(`profile.${field}.value`, { count: value });
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const [editing, setEditing] = useState(null);
  const close = () => setEditing(null);
  const save = async (value) => (await dispatch(editProfile({ [editing]: value }))) && close();
  const FieldDialog = editing in PROFILE_CHOICES ? ChoiceDialog : NumberDialog;
  const EditDialog = editing === 'language' ? LanguageDialog : FieldDialog;

  function settingRow([field, icon]) {
    return (
      <Row
        key={field}
        testID={`setting-${field}`}
        icon={icon}
        title={t(`profile.${field}.name`)}
        description={t(`settings.about.${field}`)}
        trailing={
          <Text variant="label" color="primary" tight style={VALUE}>
            {valueInWords(t, field, profile[field])}
          </Text>
        }
        onPress={() => setEditing(field)}
      />
    );
  }

  return (
    <Screen title={t('settings.title')}>
      {Object.entries(GROUPS).flatMap(([group, fields]) => [
        <Caption key={group}>{t(`settings.groups.${group}`)}</Caption>,
        <Tile key={`${group}-rows`} flush>
          {Object.entries(fields).map(settingRow)}
        </Tile>,
      ])}
      <Caption>{t('settings.groups.data')}</Caption>
      <Tile flush>
        <Row testID="only-here" icon="cellphone-lock" title={t('settings.onlyHere')} />
        <SwitchRow
          testID="analytics"
          icon="chart-box-outline"
          title={t('settings.analytics')}
          description={t('settings.about.analytics')}
          value={profile.analyticsOptIn}
          onChange={(analyticsOptIn) => dispatch(editProfile({ analyticsOptIn }))}
        />
        <Row
          testID="reset"
          icon="delete-forever-outline"
          iconColor="error"
          title={t('settings.reset')}
          description={t('settings.about.reset')}
          onPress={() => setEditing('reset')}
        />
      </Tile>
      {editing === 'reset' ? (
        <ResetDialog onCancel={close} />
      ) : (
        editing && (
          <EditDialog field={editing} initial={profile[editing]} onSave={save} onCancel={close} />
        )
      )}
    </Screen>
  );
}
