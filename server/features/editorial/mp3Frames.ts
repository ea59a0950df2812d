const KILOBITS = {
  mpeg1: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
  later: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
};
/** By the header's version bits: MPEG 2.5, reserved, MPEG 2, MPEG 1. */
const SAMPLE_RATES = [[11025, 12000, 8000], [], [22050, 24000, 16000], [44100, 48000, 32000]];
const SYNC_AND_LAYER = { mask: 0xffe6, layer3: 0xffe2 };
const TAG_HEADER_BYTES = 10;

function frameAt(bytes: Buffer, at: number) {
  if (at + 4 > bytes.length) return undefined;
  const start = bytes.readUInt16BE(at);
  if ((start & SYNC_AND_LAYER.mask) !== SYNC_AND_LAYER.layer3) return undefined;
  const version = (start >> 3) & 3;
  const rates = bytes.readUInt8(at + 2);
  const kilobits = KILOBITS[version === 3 ? 'mpeg1' : 'later'][rates >> 4];
  const sampleRate = SAMPLE_RATES[version]?.[(rates >> 2) & 3];
  if (!kilobits || !sampleRate) return undefined;
  const samples = version === 3 ? 1152 : 576;
  const length = Math.floor((samples * kilobits * 125) / sampleRate) + ((rates >> 1) & 1);
  return { length, seconds: samples / sampleRate };
}

function tagLength(bytes: Buffer): number {
  if (bytes.toString('latin1', 0, 3) !== 'ID3') return 0;
  return TAG_HEADER_BYTES + bytes.subarray(6, 10).reduce((size, byte) => size * 128 + byte, 0);
}

/**
 * The length of the sound that is really there. The metadata library believes a cut-off file's
 * header, and without one estimates from the opening frames, which can be several times out.
 */
export function countMp3Frames(bytes: Buffer): { seconds: number; statesLength: boolean } {
  let seconds = 0;
  let statesLength = false;
  for (let at = tagLength(bytes); at < bytes.length;) {
    const frame = frameAt(bytes, at);
    if (frame && seconds === 0) {
      statesLength = /Xing|Info/.test(bytes.toString('latin1', at, at + frame.length));
    }
    seconds += frame?.seconds ?? 0;
    at += frame?.length ?? 1;
  }
  return { seconds, statesLength };
}
