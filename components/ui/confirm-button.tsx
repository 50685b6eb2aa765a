import { type ComponentProps, type ReactNode, useState } from 'react';

import { type Mutation, runThen } from '@/hooks/use-call';

import { Button } from './button';
import { ConfirmSheet } from './confirm-sheet';

type Props<Input> = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  question: Pick<
    ComponentProps<typeof ConfirmSheet>,
    'title' | 'message' | 'confirmLabel' | 'destructive'
  >;
  action: Mutation<Input>;
  input: NoInfer<Input>;
  onDone?: () => void;
  /** Shown in the sheet, under the question. */
  children?: ReactNode;
};

/** A button that asks before it acts. */
export function ConfirmButton<Input>(props: Props<Input>): ReactNode {
  const { question, action, input, onDone, children, ...button } = props;
  const [isAsking, setAsking] = useState(false);

  const ask = (): void => {
    action.reset();
    setAsking(true);
  };
  const confirm = (): void =>
    runThen(action, input, () => {
      setAsking(false);
      onDone?.();
    });

  return (
    <>
      <Button {...button} onPress={ask} />
      {isAsking && (
        <ConfirmSheet
          {...question}
          progress={action}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        >
          {children}
        </ConfirmSheet>
      )}
    </>
  );
}
