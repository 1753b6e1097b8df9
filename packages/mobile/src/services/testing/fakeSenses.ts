// The native halves of the geolocation and sensors libraries.

const GRAVITY = 9.80665;
const STEPS_A_SECOND = 2;

export function createFakeSenses(os, emit) {
  let sampleMs = 0;

  const senses = {
    /** The standard deviation to produce, in m/s². */
    shake: 0,
    hasAccelerometer: true,
    sensing: false,
    locating: false,

    reset() {
      senses.sensing = senses.locating = false;
    },

    /** A second of samples that swing at the pace of walking. */
    sample() {
      for (let ms = 0; senses.sensing && ms < 1000; ms += sampleMs) {
        const swing = Math.sin((2 * Math.PI * STEPS_A_SECOND * ms) / 1000);
        const size = GRAVITY + senses.shake * Math.SQRT2 * swing;
        const unit = os === 'ios' ? GRAVITY : 1;
        emit('RNSensorsAccelerometer', {
          x: (0.6 * size) / unit,
          y: 0,
          z: (-0.8 * size) / unit,
        });
      }
    },

    fix({ lat, lon }, accuracy = 20) {
      if (!senses.locating) return;
      emit('geolocationDidChange', {
        coords: { latitude: lat, longitude: lon, accuracy },
        timestamp: Date.now(),
      });
    },

    loseSignal() {
      if (senses.locating) emit('geolocationError', { code: 2 });
    },

    geolocation: {
      setConfiguration() {},
      startObserving: () => (senses.locating = true),
      stopObserving: () => (senses.locating = false),
    },

    accelerometer: {
      async isAvailable() {
        if (!senses.hasAccelerometer) throw new Error('No sensor found');
      },
      setUpdateInterval: ms => (sampleMs = ms),
      startUpdates: () => (senses.sensing = true),
      stopUpdates: () => (senses.sensing = false),
    },
  };
  return senses;
}
