const ATT_HEADER_SIZE = 3;

/** Returns a seeded linear congruential generator of numbers in [0, 1). */
function createNumberGenerator(seed) {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/**
 * Simulates the link between the native module fakes. Each direction has a queue of `queueCapacity` packets
 * and transmits one per `packetIntervalMs`. `packets` lists every packet that entered a queue.
 */
export function createFakeRadio(options = {}) {
  const { mtu = 185, packetIntervalMs = 30, queueCapacity = 16, lossRate = 0, duplicateRate = 0 } = options;
  const getRandomNumber = createNumberGenerator(options.seed ?? 1);
  const radio = { mtu, peripheral: null, isInRange: true, packets: [] };

  radio.createQueue = (onValue) => {
    const queue = [];

    function transmitPacket() {
      const value = queue.shift().toString('base64');
      if (queue.length > 0) setTimeout(transmitPacket, packetIntervalMs);
      if (!radio.isInRange || getRandomNumber() < lossRate) return;
      onValue(value);
      if (getRandomNumber() < duplicateRate) onValue(value);
    }

    /** Returns false if the queue is full. A value that exceeds the MTU is truncated without an error. */
    return function enqueueValue(value) {
      if (queue.length >= queueCapacity) {
        return false;
      }
      const packet = Buffer.from(value, 'base64').subarray(0, mtu - ATT_HEADER_SIZE);
      radio.packets.push(packet);
      if (queue.push(packet) === 1) setTimeout(transmitPacket, packetIntervalMs);
      return true;
    };
  };
  return radio;
}
