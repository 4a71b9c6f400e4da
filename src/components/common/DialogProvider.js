import { useMemo, useRef, useState } from 'react';
import { DialogContext } from '../../context/DialogContext';
import { Dialog } from './Dialog';

/** Shows the requested dialogs one at a time, in order. */
export function DialogProvider({ children }) {
  const [requests, setRequests] = useState([]);
  const nextIdRef = useRef(0);
  const [request] = requests;

  const actions = useMemo(
    () => ({
      showDialog(options) {
        const id = nextIdRef.current++;
        return new Promise(resolve => {
          setRequests(queue => [...queue, { id, options, resolve }]);
        });
      },
    }),
    [],
  );

  function closeDialog(isConfirmed) {
    setRequests(queue => queue.filter(({ id }) => id !== request.id));
    request.resolve(isConfirmed);
  }

  return (
    <DialogContext value={actions}>
      {children}
      {request && (
        <Dialog
          key={request.id}
          {...request.options}
          onConfirm={() => closeDialog(true)}
          onCancel={() => closeDialog(false)}
        />
      )}
    </DialogContext>
  );
}
