import { createFakePhone, PLATFORMS } from './testing/fakePhone';

describe.each(PLATFORMS)('on %s', os => {
  let phone, motion, vibrator;

  beforeEach(() => {
    phone = createFakePhone(os);
    const ports = phone.ports();
    ({ motion, vibrator } = ports);
    ports.watcher.stayAwake();
  });

  async function feel(shake, seconds) {
    motion.start();
    await phone.settle();
    phone.senses.shake = shake;
    await phone.wait(seconds);
  }

  test('each read is the shake since the last, in m/s²', async () => {
    for (const shake of [1.8, 0.5, 0.02]) {
      await feel(shake, 5);
      expect(motion.read()).toBeCloseTo(shake, 3);
    }
    expect(motion.read()).toBeNull();
  });

  test("the alert's own vibration is not taken for travel", async () => {
    vibrator.pulse();
    await feel(3, 1);
    await feel(0.02, 4);
    expect(phone.pulses).toBe(1);
    expect(motion.read()).toBeCloseTo(0.02, 3);
  });

  test('with no accelerometer there is no reading', async () => {
    phone.senses.hasAccelerometer = false;
    await feel(1, 5);
    expect(motion.read()).toBeNull();
  });

  test('a stop straight after a start leaves the sensor off', async () => {
    motion.start();
    motion.stop();
    await phone.settle();
    expect(phone.senses.sensing).toBe(false);
  });
});
