// Our AudioRoute module and the native half of the speech library.

const SPEAKER = { kind: 'open', name: 'Speaker' };

export function createFakeAudio() {
  let onChange;
  let outputs = [SPEAKER];

  const audio = {
    /** Android's speech engine refuses everything until this resolves. */
    started: Promise.resolve(),
    voices: [
      { id: 'online', language: 'en-US', networkConnectionRequired: true },
      { id: 'absent', language: 'en-US', notInstalled: true },
      { id: 'spanish', language: 'es-US' },
      { id: 'british', language: 'en-GB' },
      { id: 'offline', language: 'en-US' },
    ],
    voice: null,
    spoken: [],
    speaking: false,

    playOn(...devices) {
      outputs = devices.length > 0 ? devices : [SPEAKER];
      onChange?.();
    },

    route: {
      getOutputs: async () => outputs,
      listen() {},
      onChange: listener => (onChange = listener),
    },

    speech: {
      getInitStatus: () => audio.started,
      setDucking: async () => {},
      setDefaultLanguage: async () => {},
      setIgnoreSilentSwitch: async () => {},
      voices: async () => audio.voices,
      setDefaultVoice: async id => void (audio.voice = id),
      async speak(text) {
        audio.spoken.push(text);
        audio.speaking = true;
      },
      stop: async () => void (audio.speaking = false),
    },
  };
  return audio;
}
