import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { PROFILE_CHOICES, PROFILE_NUMBERS, parseProfileNumber } from '../../coach';
import { Button, Heading, Inline, Stack, Text, useBackPress } from '../../components';
import { createProfile } from '../../redux';
import { SPACE, themedStyles, useCompact } from '../../theme';
import { ProfileChoices, ProfileNumberField, Screen } from '../parts';
import { StepArt } from './StepArt';

const STEPS = [...Object.keys(PROFILE_CHOICES), 'dailyTarget'];
const LAST = STEPS.length - 1;

function Dots({ step }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('onboarding.step', { step: step + 1, steps: STEPS.length });
  return (
    <Inline accessible role="img" aria-label={label} style={styles.dots}>
      {STEPS.map((field, index) => (
        <View key={field} style={[styles.dot, index === step && styles.currentDot]} />
      ))}
    </Inline>
  );
}

export function OnboardingScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const compact = useCompact();
  const [step, setStep] = useState(0);
  const [answers, setAnswers] = useState({});
  const [typed, setTyped] = useState(String(PROFILE_NUMBERS.dailyTarget.initial));
  const field = STEPS[step];
  // The field moves up to stay clear of the keyboard, and stays up so that Finish does not jump.
  const [raised, setRaised] = useState(false);
  const typing = raised && step === LAST;
  const dailyTarget = parseProfileNumber('dailyTarget', typed);

  // The steps are one screen, so Back would otherwise close the app.
  useBackPress(() => setStep(step - 1), step > 0);

  const footer = (
    <Stack key={step} gap="s">
      <Dots step={step} />
      <Inline spread>
        <Button
          kind="plain"
          testID="previous"
          label={t('onboarding.previous')}
          disabled={step === 0}
          onPress={() => setStep(step - 1)}
        />
        {step < LAST && (
          <Button
            testID="next"
            label={t('onboarding.next')}
            disabled={!answers[field]}
            style={styles.next}
            onPress={() => setStep(step + 1)}
          />
        )}
      </Inline>
    </Stack>
  );

  return (
    <Screen noBack title={t('appName')} footer={footer}>
      {!compact && !typing && <StepArt field={field} />}
      <Stack gap="m" style={styles.step}>
        <Heading variant="headline" center>
          {t(`onboarding.${field}.title`)}
        </Heading>
        {!typing && (
          <Text color="quiet" center>
            {t(`onboarding.${field}.text`)}
          </Text>
        )}
        {step < LAST ? (
          <ProfileChoices
            field={field}
            chosen={answers[field]}
            onChoose={(value) => setAnswers({ ...answers, [field]: value })}
          />
        ) : (
          <>
            <ProfileNumberField
              field={field}
              value={typed}
              onChangeText={setTyped}
              onFocus={() => setRaised(true)}
            />
            <Button
              testID="finish"
              label={t('onboarding.finish')}
              disabled={dailyTarget === null}
              onPress={() => dispatch(createProfile({ ...answers, dailyTarget }))}
            />
          </>
        )}
      </Stack>
    </Screen>
  );
}

const useStyles = themedStyles((roles) => ({
  step: { padding: SPACE.s },
  next: { minWidth: 128 },
  dots: { alignSelf: 'center' },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: roles.savedBar },
  currentDot: { width: 24, backgroundColor: roles.primary },
}));
