import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {useForm, useFormState} from 'react-hook-form';
import {Keyboard, StyleSheet, View} from 'react-native';

import IssueNotice from './IssueNotice.js';
import PsetFields from './PsetFields.js';
import {EditorContext} from './useEditor.js';
import {arePsetsEqual} from '../../domain/diff.js';
import {createPsetDraft, resolvePsetDraft} from '../../domain/psetDraft.js';
import {validatePset} from '../../domain/psetValidation.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {useOperation} from '../../hooks/useOperation.js';
import DiscardGuard from '../dialogs/DiscardGuard.js';
import OverwriteDialog from '../dialogs/OverwriteDialog.js';

/** A choice cannot take the focus, so a text input next to it scrolls it into view. */
const getFocusPath = ({path, range}) => {
  const isNumberField = range !== undefined;
  if (isNumberField) {
    return path;
  }
  return path.startsWith('steps.') ? path.replace(/\w+$/, 'min') : 'name';
};

// A component of its own, so that the first keystroke does not re-render the editor.
const DraftGuard = ({control, hasOtherChanges, isSaved}) => {
  const {isDirty} = useFormState({control});
  return <DiscardGuard hasChanges={(isDirty || hasOtherChanges) && !isSaved} />;
};

/**
 * Edits `pset` (null for a new one) within `rating`, awaits `onSave(pset)` and goes back. With
 * `destination` ({slot, isActive}) it asks before it replaces `pset`. `renderScreen(screenProps)`
 * supplies the frame, and `children` are extra fields beneath the name.
 */
const PsetEditor = ({
  pset,
  rating,
  destination,
  hasOtherChanges = false,
  onSave,
  renderScreen,
  children,
}) => {
  const {t, units} = useFormatters();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const operation = useOperation();
  const form = useForm({defaultValues: createPsetDraft(pset, units)});
  const [blockingPath, setBlockingPath] = useState(null);
  const isSubmitted = blockingPath !== null;
  const [isSaved, setIsSaved] = useState(false);
  const [unconfirmedPset, setUnconfirmedPset] = useState(null);
  const context = useMemo(() => ({form, rating, isSubmitted}), [form, rating, isSubmitted]);

  // Runs after the render that disables DiscardGuard.
  useEffect(() => {
    if (isSaved && isFocused) {
      navigation.goBack();
    }
  }, [isSaved, isFocused, navigation]);

  const savePset = newPset =>
    operation.runOperation(async () => {
      Keyboard.dismiss();
      await onSave(newPset);
      setIsSaved(true);
    });

  const submitDraft = () => {
    const newPset = resolvePsetDraft(form.getValues());
    const [issue] = validatePset(newPset, rating);
    setBlockingPath(issue?.path ?? null);
    if (issue) {
      form.setFocus(getFocusPath(issue));
    } else if (destination && pset && !arePsetsEqual(pset, newPset)) {
      setUnconfirmedPset(newPset);
    } else {
      savePset(newPset);
    }
  };

  return renderScreen({
    operation,
    headerActions: [
      {label: t('common.save'), disabled: operation.isPending || isSaved, onPress: submitDraft},
    ],
    children: (
      <EditorContext value={context}>
        {blockingPath && <IssueNotice path={blockingPath} />}
        <View style={[styles.fields, operation.isPending && styles.blocked]}>
          <PsetFields>{children}</PsetFields>
        </View>
        <DraftGuard control={form.control} hasOtherChanges={hasOtherChanges} isSaved={isSaved} />
        {unconfirmedPset && pset && (
          <OverwriteDialog
            {...destination}
            oldPset={pset}
            newPset={unconfirmedPset}
            onConfirm={() => savePset(unconfirmedPset)}
            onDismiss={() => setUnconfirmedPset(null)}
          />
        )}
      </EditorContext>
    ),
  });
};

const styles = StyleSheet.create({
  fields: {flex: 1},
  // An edit during the save would not be written.
  blocked: {pointerEvents: 'none', opacity: 0.6},
});

export default PsetEditor;
