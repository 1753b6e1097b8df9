// Speech in an offline English voice, over ducked music. The patched library
// also stops by itself when the headphones go.

import type { Voice } from '@stop-alarm/engine';
import { Platform } from 'react-native';
import Tts from 'react-native-tts';

/** Android may default to a voice that sends its text to a server. */
async function chooseOfflineVoice(): Promise<void> {
  const english = (await Tts.voices()).filter(
    voice =>
      voice.language.startsWith('en') &&
      !voice.networkConnectionRequired &&
      !voice.notInstalled
  );
  const voice = english.find(each => each.language === 'en-US') ?? english[0];
  if (!voice) throw new Error('No offline English voice is installed.');
  await Tts.setDefaultVoice(voice.id);
}

async function prepare(): Promise<void> {
  await Tts.getInitStatus();
  await Tts.setDucking(true);
  if (Platform.OS === 'android') return chooseOfflineVoice();
  await Tts.setDefaultLanguage('en-US');
  await Tts.setIgnoreSilentSwitch('ignore');
}

export function createVoice(): Voice {
  let stops = 0;
  return {
    async speak(text) {
      const stopsBefore = stops;
      await prepare();
      // The engine takes seconds to start, and the earbuds may be out by then.
      if (stops !== stopsBefore) return;
      // Android's engines read markup as SSML.
      await Tts.speak(text.replace(/[<>]/g, ' '));
    },
    async stop() {
      stops++;
      await Tts.stop(false);
    },
  };
}
