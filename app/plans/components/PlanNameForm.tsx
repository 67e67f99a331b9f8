import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { FieldMessage } from '@/components/fields/FieldMessage';
import { TextField } from '@/components/fields/TextField';
import { useDependencies } from '@/context/DependenciesContext';
import { trimToNull } from '@/core/text/trimToNull';
import { useAction } from '@/hooks/useAction';
import { getSaveErrorMessage } from '@/locales/errorMessages';

interface PlanNameFormProps {
  /** Also the name that is saved when the field is blank. */
  initialName: string;
  saveLabel: string;
  onSave: (name: string) => Promise<void>;
  /** Also called after `onSave` succeeds. */
  onClose: () => void;
  /** The fields under the name. */
  children?: ReactNode;
}

/** The body of a dialog that names a plan. */
export function PlanNameForm({
  initialName,
  saveLabel,
  onSave,
  onClose,
  children,
}: PlanNameFormProps): ReactElement {
  const { t } = useTranslation();
  const { systemActions } = useDependencies();
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const saveAction = useAction(async () => {
    try {
      await onSave(trimToNull(name.replace(/\s+/g, ' ')) ?? initialName);
      systemActions.triggerHaptic('success');
      onClose();
    } catch (error) {
      // The keyboard and the backdrop would cover a snackbar.
      setErrorMessage(getSaveErrorMessage(t, error));
    }
  });

  return (
    <>
      <TextField
        label={t('plan.name')}
        value={name}
        placeholder={initialName}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setName}
      />
      {children}
      {errorMessage !== null && <FieldMessage message={errorMessage} isError />}
      <ButtonRow>
        <Button variant="outlined" label={t('actions.cancel')} onPress={onClose} />
        <Button label={saveLabel} isBusy={saveAction.isPending} onPress={saveAction.run} />
      </ButtonRow>
    </>
  );
}
