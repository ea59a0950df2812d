// Speaks the transcripts in content/narration/*.json into the MP3 files that they name.
// Needs Debian's festival, festvox-us-slt-hts and ffmpeg. See docs/starter-content.md.
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const run = promisify(execFile);
const here = path.dirname(fileURLToPath(import.meta.url));
const narrationDir = path.join(here, '..', 'content', 'narration');
const respellings = JSON.parse(
  await readFile(path.join(here, 'render-narration.respellings.json'), 'utf8'),
);

const VOICE = '(voice_cmu_us_slt_arctic_hts)';
// Levelled for speech over road noise, with a short lead-in while other audio ducks.
const FILTERS = 'highpass=f=70,loudnorm=I=-16:TP=-1.5:LRA=9,adelay=250';
const ENCODING = ['-ac', '1', '-ar', '22050', '-codec:a', 'libmp3lame', '-b:a', '32k'];

const respelledWords = new RegExp(
  `(?<!\\p{L})(${Object.keys(respellings)
    .sort((a, b) => b.length - a.length)
    .join('|')})(?!\\p{L})`,
  'gu',
);
const DECADES =
  'hundreds tens twenties thirties forties fifties sixties seventies eighties nineties';

/** Festival guesses whether four digits are a year or a quantity; here they are always a year. */
function spellYears(text) {
  return text
    .replace(/\b(1[5-9])(\d)0s\b/g, (_, century, tens) => `${century} ${DECADES.split(' ')[tens]}`)
    .replace(/\b(1[5-9]|20(?!0))(\d\d)\b/g, (_, century, year) => {
      if (year === '00') return `${century} hundred`;
      return year.startsWith('0') ? `${century} oh ${year[1]}` : `${century} ${year}`;
    });
}

/** The voice reads ASCII only, by American English spelling rules. */
function toSpokenText(transcript) {
  return spellYears(transcript)
    .replace(respelledWords, (word) => respellings[word])
    .normalize('NFD')
    .replace(/\p{M}/gu, '');
}

/** Each MP3 carries the fingerprint of its text and settings, so no separate index can go stale. */
function fingerprintOf(spokenText) {
  const recipe = JSON.stringify([spokenText, VOICE, FILTERS, ENCODING]);
  return createHash('sha256').update(recipe).digest('hex').slice(0, 16);
}

async function isCurrent(file, fingerprint) {
  return existsSync(file) && (await readFile(file)).includes(fingerprint);
}

async function render({ title, spokenText, fingerprint, file }) {
  const scratch = await mkdtemp(path.join(tmpdir(), 'narration-'));
  const [text, wave, mp3] = ['in.txt', 'out.wav', 'out.mp3'].map((name) =>
    path.join(scratch, name),
  );
  const tags = [
    `title=${title}`,
    'artist=Sample narration (synthetic voice)',
    `comment=${fingerprint}`,
  ].flatMap((tag) => ['-metadata', tag]);
  try {
    await writeFile(text, spokenText);
    await run('text2wave', ['-eval', VOICE, '-o', wave, text]);
    await run('ffmpeg', ['-v', 'error', '-i', wave, '-af', FILTERS, ...ENCODING, ...tags, mp3]);
    await mkdir(path.dirname(file), { recursive: true });
    await copyFile(mp3, file);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}

async function listRecordings() {
  const names = (await readdir(narrationDir)).filter((name) => name.endsWith('.json'));
  const regions = await Promise.all(
    names.map(async (name) => JSON.parse(await readFile(path.join(narrationDir, name), 'utf8'))),
  );
  return regions
    .flatMap(({ clips, podcasts = [] }) => [...clips, ...podcasts])
    .map(({ title, transcript, audio }) => {
      const spokenText = toSpokenText(transcript);
      const file = path.join(narrationDir, audio);
      return { title, spokenText, fingerprint: fingerprintOf(spokenText), file };
    });
}

const queue = await listRecordings();
const total = queue.length;
let rendered = 0;

async function drainQueue() {
  for (let recording = queue.shift(); recording; recording = queue.shift()) {
    if (await isCurrent(recording.file, recording.fingerprint)) continue;
    await render(recording);
    rendered += 1;
    console.log(path.relative(narrationDir, recording.file));
  }
}

try {
  await Promise.all([drainQueue(), drainQueue()]);
  console.log(`Rendered ${rendered} of ${total} recordings; the rest were up to date.`);
} catch (error) {
  if (error.code !== 'ENOENT' || !error.syscall?.startsWith('spawn')) throw error;
  console.error(
    `${error.path} is missing. Run: apt-get install festival festvox-us-slt-hts ffmpeg`,
  );
  process.exitCode = 1;
}
