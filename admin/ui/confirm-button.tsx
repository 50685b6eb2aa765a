import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useId, useState } from 'react';

import { ErrorBanner } from './banner';
import { Button, type ButtonKind } from './button';
import { useWords } from '../hooks/use-words';

type Props = {
  label: string;
  kind: ButtonKind;
  question: string;
  warning: string;
  disabled?: boolean;
  onConfirm: () => Promise<void>;
};

/** Closed again when its page is hidden, as an unseen modal would leave the console inert. */
function showModal(dialog: HTMLDialogElement): () => void {
  dialog.showModal();
  return () => dialog.close();
}

function Question(props: Props & { onDismiss: () => void }): ReactNode {
  const { label, kind, question, warning, onConfirm, onDismiss } = props;
  const { t } = useWords();
  const titleId = useId();
  const confirmation = useMutation({ mutationFn: onConfirm, onSuccess: onDismiss });

  return (
    <dialog ref={showModal} aria-labelledby={titleId} onClose={onDismiss}>
      <form method="dialog" className="stack">
        <h2 id={titleId}>{question}</h2>
        <p className="muted">{warning}</p>
        <ErrorBanner error={confirmation.error} />
        <div className="actions">
          <Button kind="secondary" type="submit" disabled={confirmation.isPending}>
            {t('console:shell.cancel')}
          </Button>
          <Button
            kind={kind === 'destructive' ? kind : 'primary'}
            busy={confirmation.isPending}
            onClick={() => confirmation.mutate()}
          >
            {label}
          </Button>
        </div>
      </form>
    </dialog>
  );
}

/** A button that asks first. If the action fails, the question stays open and says why. */
export function ConfirmButton(props: Props): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button kind={props.kind} disabled={props.disabled} onClick={() => setIsAsking(true)}>
        {props.label}
      </Button>
      {isAsking && <Question {...props} onDismiss={() => setIsAsking(false)} />}
    </>
  );
}
