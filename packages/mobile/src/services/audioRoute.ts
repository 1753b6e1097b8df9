// Whether speech would reach the rider's ears alone.

import type { AudioOutput, AudioRoute } from '@stop-alarm/engine';
import Native from '../../specs/NativeAudioRoute';
import type { AudioDevice } from '../../specs/NativeAudioRoute';

/**
 * Speakers and car stereos use the same Bluetooth profile as earbuds, so only
 * their names tell. A wrong match costs the voice and nothing else.
 */
const OPEN_AIR_NAMES = [
  /speaker|sound ?bar|boom|\b(tv|echo(?! buds)|homepod|nest|sonos (roam|move|era))\b/i,
  /soundlink (mini|flex|micro|revolve|color|max)|\bsrs-|beats ?pill/i,
  /\bjbl (flip|charge|clip|go|xtreme|pulse|partybox)/i,
  /\b(car|carplay|auto|multimedia|uconnect|sync|mylink|handsfreelink|mb bluetooth)\b/i,
  /\b(audi|bmw|chevrolet|ford|honda|hyundai|kia|lexus|mazda|nissan|subaru|toyota|volvo|vw)\b/i,
];

const isOpenAir = ({ kind, name }: AudioDevice): boolean =>
  kind === 'open' ||
  (kind === 'bluetooth' && OPEN_AIR_NAMES.some(known => known.test(name)));

async function current(): Promise<AudioOutput> {
  // A route that cannot be read might be the speaker.
  const outputs = await Native.getOutputs().catch(() => []);
  if (outputs.length === 0 || outputs.some(isOpenAir)) return 'speaker';
  return outputs[0].kind === 'wired' ? 'headphones' : 'bluetooth';
}

export function createAudioRoute(): AudioRoute {
  return {
    current,
    onChange(listener) {
      Native.onChange(() => current().then(listener));
      Native.listen();
    },
  };
}
