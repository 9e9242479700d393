import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Dialog, Field, Row, Tile } from '../../components';
import { LONGEST_NOTE } from '../../records';
import { setNote } from '../../redux';

function NoteDialog({ session, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const before = session.note ?? '';
  const [note, setTyped] = useState(before);
  const [isAsking, setIsAsking] = useState(false);
  // By code point, so that an emoji is not two characters.
  const excess = [...note].length - LONGEST_NOTE;
  const save = {
    testID: 'confirm',
    label: t('common.save'),
    disabled: excess > 0,
    onPress: async () => (await dispatch(setNote({ sessionId: session.id, note }))) && onClose(),
  };
  const discard = {
    testID: 'note-discard',
    color: 'error',
    label: t('common.discard'),
    onPress: onClose,
  };
  // Cancel says what it does. Back does not, so it asks before it drops what was typed.
  const goBack = () => (note === before ? onClose() : setIsAsking(true));
  return (
    <Dialog
      typing
      title={t(isAsking ? 'note.keep' : 'note.title')}
      cancel={isAsking ? discard : undefined}
      actions={[save]}
      onCancel={onClose}
      onBack={goBack}
    >
      <Field
        autoFocus
        multiline
        autoCorrect
        returnKeyType="default"
        testID="note-input"
        label={t('note.label')}
        hint={t('note.hint', { count: LONGEST_NOTE })}
        error={excess > 0 && t('note.tooLong', { count: excess, longest: LONGEST_NOTE })}
        value={note}
        onChangeText={setTyped}
      />
    </Dialog>
  );
}

/** A session's note as it was typed, or an offer to write one. */
export function SessionNote({ session }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Tile flush>
      <Row
        testID="note"
        icon="pencil-outline"
        title={session.note ?? t('note.add')}
        accessibilityHint={session.note ? t('note.edit') : undefined}
        trailing={false}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <NoteDialog session={session} onClose={() => setIsEditing(false)} />}
    </Tile>
  );
}
