import { mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { synthesizeEngineAudio } from '../../dev/seed/engineAudio.js';
import { createImage } from './photos.js';

export const ENGINE_AUDIO = synthesizeEngineAudio('hybrid');

export const MANIFEST = {
  plate: '123가4567',
  model: '그랜저',
  year: 2022,
  trim: 'Hybrid Calligraphy',
  fuel: 'hybrid',
  color: 'black',
  mileageKm: 38_200,
  priceKrw: 33_500_000,
  options: ['sunroof'],
  hashtags: ['family'],
  photos: ['front.png'],
  diagnosis: {
    inspectedOn: '2027-03-08',
    items: { front_bumper: 'repaired' },
    otherItems: 'pass',
  },
  sensory: {
    tireTreadMm: {
      frontLeft: 5.8,
      frontRight: 5.7,
      rearLeft: 6.4,
      rearRight: 6.5,
    },
    airQualityIndex: 21,
    engineNoiseDb: 38.5,
    engineAudio: 'engine.wav',
  },
};

/** Writes `content` as a manifest, beside the photo and the clip that MANIFEST names. */
export async function writeManifest(server, content: string): Promise<string> {
  const directory = await mkdtemp(path.join(server.mediaDirectory, 'import-'));
  await createImage({ width: 2000, height: 1000 }).toFile(
    path.join(directory, 'front.png'),
  );
  await writeFile(path.join(directory, 'engine.wav'), ENGINE_AUDIO);
  await writeFile(path.join(directory, 'listing.json'), content);
  return path.join(directory, 'listing.json');
}

export async function importManifest(
  server,
  overrides = {},
  ...flags: string[]
): Promise<string> {
  const manifestPath = await writeManifest(
    server,
    JSON.stringify({ ...MANIFEST, ...overrides }),
  );
  return server.runCommand('import-listing', manifestPath, ...flags);
}
