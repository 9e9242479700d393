import { TextInput } from 'react-native-paper';

import { useRoles } from '../theme';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** A labelled text field, with its error or else its hint beneath. */
export function Field({ label, hint, error, ...props }) {
  const message = error || hint;
  useAnnouncement(error);
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(error)}
        autoCorrect={false}
        autoComplete="off"
        // On iOS this also gives a number pad, which has no return key, a Done bar.
        returnKeyType="done"
        style={{ backgroundColor: useRoles().surface }}
        {...props}
      />
      {message && (
        <Text
          testID={error ? 'field-error' : undefined}
          role={error ? 'alert' : undefined}
          variant="detail"
          color={error ? 'error' : 'quiet'}
        >
          {message}
        </Text>
      )}
    </Stack>
  );
}
