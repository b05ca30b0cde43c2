import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { Button } from '../controls/Button';
import { Field } from '../controls/Field';
import { Dialog } from './Sheet';

interface NameModalProps {
  title: string;
  initial: string;
  onSave: (name: string) => unknown;
  onClose: () => void;
}

/** Asks for a name. It stays open, with the text, if saving fails. */
export function NameModal({ title, initial, onSave, onClose }: NameModalProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(initial);
  const save = useAction(async () => {
    if (!name.trim()) return;
    await onSave(name.trim());
    onClose();
  });
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.save')} disabled={!name.trim()} busy={save.busy} onPress={save.run} />}
    >
      <Field
        label={t('common.name')}
        defaultValue={initial}
        onChangeText={setName}
        onSubmitEditing={() => save.run()}
        maxLength={120}
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}
