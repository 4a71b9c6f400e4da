import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useToast } from '../../context/ToastContext';
import { isAbortError } from '../../services/errors';
import { createTranscriber } from '../../stores/transcriber';

const EMPTY_TOAST = {
  icon: ScanText,
  tone: 'warning',
  title: 'Nothing recognized',
  message: 'Your clipboard is unchanged.',
};

const FAILURE_TOAST = {
  icon: CircleAlert,
  tone: 'danger',
  title: 'Couldn’t copy that',
  message: 'Your ink is kept. Tap Done to try again.',
};

/** Transcribe mode. Pass each new stroke of the page to `addStroke`. */
export function useTranscription() {
  const stores = useStores();
  const services = useServices();
  const { showToast } = useToast();
  const [isActive, setIsActive] = useState(false);
  const [isReading, setIsReading] = useState(false);
  const transcriberRef = useRef(null);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    transcriberRef.current = createTranscriber(stores, services);
    return () => {
      transcriberRef.current.cancelReading();
      transcriberRef.current = null;
    };
  }, [isActive, stores, services]);

  async function copyTranscript() {
    const transcriber = transcriberRef.current;
    if (!transcriber.hasStrokes()) {
      setIsActive(false);
    }
    if (transcriber.isFinished()) {
      return;
    }
    setIsReading(true);
    try {
      const text = await transcriber.copyText();
      showToast(
        text === ''
          ? EMPTY_TOAST
          : {
              icon: ClipboardCheck,
              tone: 'success',
              title: 'Copied',
              message: text,
            },
      );
    } catch (error) {
      if (!isAbortError(error)) {
        showToast(FAILURE_TOAST);
      }
    }
    setIsReading(false);
  }

  return {
    isActive,
    isReading,
    setIsActive,
    copyTranscript,
    addStroke: stroke => transcriberRef.current?.addStroke(stroke),
  };
}
