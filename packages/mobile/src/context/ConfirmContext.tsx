// Lets any screen ask a yes-or-no question. It is drawn in the app's own tree,
// because a system dialog would cover the alert banner and its Got it.

import { createContext, useCallback, useContext, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import ConfirmDialog from '../components/ConfirmDialog';
import type { Question } from '../components/ConfirmDialog';
import { ignoreRepeats } from '../helpers/doubleTap';
import { webOnly } from '../helpers/webOnly';
import { LAYOUT } from '../theme';

/** Runs `onConfirm` only if the rider agrees. */
type Confirm = (question: Question, onConfirm: () => void) => void;

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [open, setOpen] = useState<Parameters<Confirm> | null>(null);
  const confirm = useCallback<Confirm>((...asked) => {
    Keyboard.dismiss();
    ignoreRepeats();
    setOpen(asked);
  }, []);
  const close = useCallback(() => setOpen(null), []);
  const covered = open !== null;

  function handleConfirm(): void {
    close();
    open?.[1]();
  }

  return (
    <ConfirmContext value={confirm}>
      <View
        style={LAYOUT.fill}
        collapsable={false}
        aria-hidden={covered}
        {...webOnly({ inert: covered })}
      >
        {children}
      </View>
      {open && (
        <ConfirmDialog
          {...open[0]}
          onConfirm={handleConfirm}
          onCancel={close}
        />
      )}
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a ConfirmProvider above it.');
  return confirm;
}
