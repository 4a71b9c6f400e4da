import MicOff from 'lucide-react-native/icons/mic-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Ear from 'lucide-react-native/icons/ear';

const FAILURES = {
  'no-speech': {
    icon: Ear,
    title: 'I didn’t hear anything',
    message: 'Speak a little closer to the microphone.',
  },
  'unavailable-offline': {
    icon: CloudOff,
    title: 'Dictation isn’t available offline',
    message:
      'Your voice is never sent away, so this device needs offline speech recognition for English. Turn it on in the keyboard or speech settings.',
  },
  interrupted: {
    icon: MicOff,
    title: 'Listening was interrupted',
    message: 'The microphone closed before I heard anything.',
  },
  failed: {
    icon: MicOff,
    title: 'Dictation stopped working',
    message: 'Another app may be using the microphone.',
  },
};

/** Returns the { icon, title, message } that tell the user why listening ended. */
export function describeDictationFailure(errorCode, partialText) {
  if (partialText !== '') {
    return {
      ...FAILURES.interrupted,
      message: `So far I heard “${partialText}”`,
    };
  }
  return FAILURES[errorCode];
}
