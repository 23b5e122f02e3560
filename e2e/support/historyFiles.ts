import {zipSync} from 'fflate';
import type {Device} from './Device.js';

const FILM_HEADER = 'Date,Name,Year,Letterboxd URI';

interface UploadedFile {
  name: string;
  buffer: Buffer;
}

/** @param lines The cells of each row after its date. */
function createCsv(header: string, lines: string[]): Buffer {
  return Buffer.from(
    [header, ...lines.map(line => `2024-03-15,${line}`)].join('\r\n'),
  );
}

/** Six titles of the sample catalog match; Senna lacks its year, and two names are unknown. */
export function createLetterboxdArchive(): UploadedFile {
  const archive = zipSync({
    'profile.csv': Buffer.from('Email Address\r\nprivate@example.com'),
    'watched.csv': createCsv(FILM_HEADER, [
      'Central Station,1998,',
      'Inception,2010,',
      'City of God,2002,',
      'Senna,,',
      'Carandirú: O Filme,2003,',
      'Spring Awakening: Filmed Live at the Municipal Theater of São Paulo,2011,',
    ]),
    'ratings.csv': createCsv(`${FILM_HEADER},Rating`, [
      'City of God,2002,,4.5',
      'Inception,2010,,3',
    ]),
    'reviews.csv': createCsv(`${FILM_HEADER},Rating,Review,Watched Date`, [
      'City of God,2002,,4.5,<i>Inesquecível</i>,',
      `Citizen Kane,1941,,4,${'Rosebud. '.repeat(300)},`,
    ]),
    'watchlist.csv': createCsv(FILM_HEADER, [
      'Bacurau,2019,',
      'Aquarius,2016,',
    ]),
    'likes/films.csv': createCsv(FILM_HEADER, ['Central Station,1998,']),
  });
  return {name: 'letterboxd-ana.zip', buffer: Buffer.from(archive)};
}

/** Presses the button that opens the file picker, and picks `file`. */
export async function pickFile(
  device: Device,
  buttonLabel: string,
  file: UploadedFile,
): Promise<void> {
  const chooser = device.page.waitForEvent('filechooser');
  await device.pressButton(buttonLabel);
  await (
    await chooser
  ).setFiles({...file, mimeType: 'application/octet-stream'});
}
