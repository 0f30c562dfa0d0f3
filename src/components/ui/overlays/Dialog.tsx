import { useRef, useState } from 'react';
import type { DialogRequest } from '../../../store/overlayStore';
import { ActionsPanel } from './ActionsPanel';
import { ConfirmPanel } from './ConfirmPanel';
import { PromptPanel } from './PromptPanel';
import { SheetModal } from './SheetModal';

interface DialogProps {
  request: DialogRequest;
  onFinish: () => void;
}

/** Presents `request` and delivers its result after the modal has closed. */
export function Dialog({ request, onFinish }: DialogProps) {
  const [isVisible, setIsVisible] = useState(true);
  const deliverResult = useRef<() => void>(null);

  function closeDialog(onClosed: () => void): void {
    deliverResult.current ??= onClosed;
    setIsVisible(false);
  }

  function cancelDialog(): void {
    closeDialog(() => resolveAsCancelled(request));
  }

  function handleClosed(): void {
    // Without a result the dialog is moving to another outlet, and stays in the queue.
    if (deliverResult.current) {
      onFinish();
      deliverResult.current();
    }
  }

  return (
    <SheetModal
      visible={isVisible}
      onClose={cancelDialog}
      onClosed={handleClosed}
    >
      {request.type === 'confirm' && (
        <ConfirmPanel
          options={request.options}
          onConfirm={() => closeDialog(() => request.resolve(true))}
          onCancel={cancelDialog}
        />
      )}
      {request.type === 'prompt' && (
        <PromptPanel
          options={request.options}
          onConfirm={value => closeDialog(() => request.resolve(value))}
          onCancel={cancelDialog}
        />
      )}
      {request.type === 'actions' && (
        <ActionsPanel
          options={request.options}
          onSelect={action => closeDialog(action.onPress)}
          onCancel={cancelDialog}
        />
      )}
    </SheetModal>
  );
}

function resolveAsCancelled(request: DialogRequest): void {
  if (request.type === 'confirm') {
    request.resolve(false);
  } else if (request.type === 'prompt') {
    request.resolve(null);
  } else {
    request.options.onCancel?.();
  }
}
