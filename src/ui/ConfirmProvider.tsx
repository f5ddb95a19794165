import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ButtonGroup } from './ButtonGroup';
import { MessageSheet } from './MessageSheet';
import { type Confirm, type Confirmation, ConfirmContext } from './useConfirm';

interface ConfirmSheetProps {
  confirmation: Confirmation;
  onAnswer: (isConfirmed: boolean) => void;
}

function ConfirmSheet({ confirmation, onAnswer }: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const { confirmLabel, cancelLabel = t('cancel'), isDestructive, content, ...messageProps } = confirmation;
  return (
    <MessageSheet
      tone={isDestructive ? 'danger' : 'accent'}
      {...messageProps}
      onClose={() => onAnswer(false)}
      footer={
        <ButtonGroup>
          <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => onAnswer(true)} />
          <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
        </ButtonGroup>
      }
    >
      {content}
    </MessageSheet>
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [requests, setRequests] = useState<(ConfirmSheetProps & { id: number })[]>([]);
  const lastId = useRef(0);

  const confirm = useCallback<Confirm>(
    (confirmation) =>
      new Promise((resolve) => {
        const id = ++lastId.current;
        function onAnswer(isConfirmed: boolean): void {
          setRequests((current) => current.filter((request) => request.id !== id));
          resolve(isConfirmed);
        }
        setRequests((current) => [...current, { id, confirmation, onAnswer }]);
      }),
    [],
  );

  return (
    <ConfirmContext value={confirm}>
      {children}
      {requests.map(({ id, ...request }) => (
        <ConfirmSheet key={id} {...request} />
      ))}
    </ConfirmContext>
  );
}
