import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAppDispatch } from '@/hooks/useStore';
import { groupWrites } from '@/redux/sync/writeQueue';
import type { RecordStatus } from '@/hooks/editors/useEditedRecord';
import { Banner } from './Banner';
import { Button } from './Button';
import { ConfirmDialog } from './overlays/ConfirmDialog';
import { PlainHeader } from './Headers';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Screen, ScrollArea } from './Screen';
import { FieldError } from './fields/TextField';
import { UsageWarning, type UsageWarningProps } from './UsageWarning';

/** Applies a change and closes the editor. It serves a handler that returned false to ask a question first. */
export type FinishEditing = (applyChange: () => void) => void;

interface EditorScreenProps<Values extends FieldValues> {
  title: string;
  saveLabel: string;
  form: UseFormReturn<Values>;
  /** From `useEditedRecord`, if the editor's record can be deleted. */
  recordStatus?: RecordStatus;
  /** The limit that a new record counts against. */
  usageLimit?: UsageWarningProps;
  /** Receives valid values. The editor then closes, unless this returns false. */
  onSave(values: Values, finishEditing: FinishEditing): boolean | void;
  /** The editor then closes, unless this returns false. */
  onDelete?(finishEditing: FinishEditing): boolean | void;
  /** Adds a "Save draft" button, which behaves like Save. */
  onSaveDraft?(values: Values): boolean | void;
  /** Replaces going back after Save. */
  closeAfterSave?(): void;
  /** Disables Save, and is shown above it to say why. */
  saveBlocker?: ReactNode;
  children: ReactNode;
}

/** The frame of every editor: a pinned Save that ignores a second tap, and a prompt before discarding edits. */
export function EditorScreen<Values extends FieldValues>({
  title,
  saveLabel,
  form,
  recordStatus,
  usageLimit,
  onSave,
  onDelete,
  onSaveDraft,
  closeAfterSave,
  saveBlocker,
  children,
}: EditorScreenProps<Values>) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isFinishedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const [initialTitle] = useState(title);
  // The editor's own Delete removes the record while the editor closes.
  const isDeletedElsewhere =
    recordStatus === 'deleted' && !isFinishedRef.current;
  const hasErrors = Object.keys(form.formState.errors).length > 0;

  usePreventRemove(form.formState.isDirty, ({ data }) => {
    if (isFinishedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function finishEditing(
    applyChange: () => boolean | void,
    closeEditor = navigation.goBack,
  ): void {
    if (
      !isFinishedRef.current &&
      dispatch(groupWrites(applyChange)) !== false
    ) {
      isFinishedRef.current = true;
      closeEditor();
    }
  }

  function finishSaving(applyChange: () => boolean | void): void {
    finishEditing(applyChange, closeAfterSave);
  }

  return (
    <Screen
      footer={
        <>
          <FieldError
            message={
              hasErrors ? 'Something above needs another look.' : undefined
            }
          />
          {isDeletedElsewhere && (
            <Banner
              title="This was deleted while you were editing"
              message="Save a copy to keep what’s here."
            />
          )}
          {saveBlocker}
          <Row wraps gap={8}>
            {onSaveDraft && (
              <Button
                variant="secondary"
                label="Save draft"
                onPress={() =>
                  form.handleSubmit(values =>
                    finishEditing(() => onSaveDraft(values)),
                  )()
                }
              />
            )}
            <Button
              grows
              label={isDeletedElsewhere ? `${saveLabel} as a copy` : saveLabel}
              disabled={Boolean(saveBlocker)}
              onPress={() =>
                form.handleSubmit(values =>
                  finishSaving(() => onSave(values, finishSaving)),
                )()
              }
            />
          </Row>
        </>
      }
    >
      <PlainHeader
        isModal
        title={recordStatus === 'deleted' ? initialTitle : title}
        actions={
          onDelete && (
            <IconButton
              icon={Trash}
              label="Delete"
              onPress={() => finishEditing(() => onDelete(finishEditing))}
            />
          )
        }
      />
      <ScrollArea isForm>
        {usageLimit && recordStatus !== 'stored' && (
          <UsageWarning {...usageLimit} />
        )}
        {children}
      </ScrollArea>
      {blockedAction && (
        <ConfirmDialog
          title="Discard your changes?"
          message="What you changed here hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          }}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
