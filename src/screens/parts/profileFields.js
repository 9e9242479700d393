import { useTranslation } from 'react-i18next';

import { PROFILE_CHOICES, PROFILE_NUMBERS, parseProfileNumber } from '../../coach';
import { Choices, Field } from '../../components';

// The inputs that onboarding and Settings share.

export function ProfileChoices({ field, ...props }) {
  const { t } = useTranslation();
  const options = PROFILE_CHOICES[field].map((value) => ({
    value,
    title: t(`profile.${field}.${value}.title`),
    description: t(`profile.${field}.${value}.description`),
  }));
  return <Choices label={t(`profile.${field}.name`)} options={options} {...props} />;
}

const TEST_IDS = { dailyTarget: 'daily-target', pressureSeconds: 'pressure-seconds' };

export function ProfileNumberField({ field, value, ...props }) {
  const { t } = useTranslation();
  const range = PROFILE_NUMBERS[field];
  return (
    <Field
      testID={TEST_IDS[field]}
      label={t(`profile.${field}.label`)}
      hint={t(`profile.${field}.hint`, range)}
      error={parseProfileNumber(field, value) === null && t('profile.outOfRange', range)}
      inputMode="numeric"
      selectTextOnFocus
      value={value}
      {...props}
    />
  );
}
