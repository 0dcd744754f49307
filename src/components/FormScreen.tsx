import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import type { FormStatus } from '@/workflows/forms/useEntryForm';
import { goBack } from '@/workflows/navigation';
import { useLeaveGuard } from '@/workflows/useLeaveGuard';

import { Button } from './Button';
import { Notice } from './Notice';
import { Body, Footer, Screen } from './Screen';

interface FormScreenProps {
  title: string;
  /** Where closing leads when there is no history. */
  back: Href;
  form: FormStatus;
  submitLabel: string;
  /** Resolves to whether the form was saved. */
  onSubmit: () => Promise<boolean>;
  /** Where to go once saved; by default, back. */
  onSaved?: () => void;
  /** A delete button below the fields. It calls `release` before it leaves the screen. */
  deletion?: { label: string; onPress: (release: () => void) => void };
  children: ReactNode;
}

/** Fields that are checked together, above one button. Closing with changes asks first. */
export function FormScreen(props: FormScreenProps): ReactElement {
  const { title, back, form, submitLabel, onSubmit, onSaved, deletion, children } = props;
  const release = useLeaveGuard(form.changed);
  const close = (): void => goBack(back);
  const submit = async (): Promise<void> => {
    if (!(await onSubmit())) return;
    release();
    (onSaved ?? close)();
  };
  return (
    <Screen title={title} onClose={close}>
      <Body>
        {children}
        {deletion && (
          <Button
            kind="quietDanger"
            label={deletion.label}
            onPress={() => deletion.onPress(release)}
          />
        )}
      </Body>
      <Footer>
        {form.failure !== null && <Notice kind="danger" text={form.failure} />}
        <Button label={submitLabel} busy={form.busy} onPress={() => void submit()} />
      </Footer>
    </Screen>
  );
}
