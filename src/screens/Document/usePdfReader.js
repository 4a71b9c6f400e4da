import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

const OPENING_STATE = { reader: null, error: null };

/** Keeps the PDF at `path` open. `reader` and `error` are both null while it opens. */
export function usePdfReader(path) {
  const { pdf } = useServices();
  const [state, setState] = useState(OPENING_STATE);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCancelled = false;
    const resultPromise = pdf.openDocument(path).then(
      reader => ({ reader, error: null }),
      error => ({ reader: null, error }),
    );
    resultPromise.then(result => {
      if (!isCancelled) {
        setState(result);
      }
    });
    return () => {
      isCancelled = true;
      resultPromise.then(({ reader }) => reader?.close());
    };
  }, [attemptCount, path, pdf]);

  function retryOpening() {
    setState(OPENING_STATE);
    setAttemptCount(count => count + 1);
  }

  return { ...state, retryOpening };
}
