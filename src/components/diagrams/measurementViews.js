import { BABY_IMAGES } from '../../data/illustrations/babyImages';

/**
 * The drawings of the ultrasound diagram, on a grid of 100 by 100. A view shows a baby `image` or a `section` of
 * `outline` and `details` paths. The `path` of a measurement on an image must follow that image when it is redrawn.
 */
export const MEASUREMENT_VIEWS = [
  {
    id: 'early',
    image: BABY_IMAGES[12],
    measurements: [
      { termId: 'ssl', line: 'solid', path: 'M45 18 L37 81 M41 17.5 L49 18.5 M33 80.5 L41 81.5' },
    ],
  },
  {
    id: 'head',
    section: {
      outline:
        'M50 17 A30 35 0 1 1 49.9 17 Z M44 19 C45 7 55 7 56 19 Z M22 56 C11 59 11 42 22 44 Z M78 44 C89 42 89 59 78 56 Z',
      details: 'M62 70 C62 66 68 66 68 70 C68 76 58 77 57 70 C56 62 68 59 72 66',
    },
    measurements: [
      { termId: 'bpd', line: 'solid', path: 'M21 52 H79 M21 48 V56 M79 48 V56' },
      { termId: 'fod', line: 'dashed', path: 'M50 18 V86' },
      { termId: 'ku', line: 'dotted', path: 'M50 17 A30 35 0 1 1 49.9 17' },
    ],
  },
  {
    id: 'abdomen',
    section: {
      outline: 'M50 17 A35 33 0 1 1 49.9 17 Z',
      details:
        'M50 68 A5 5 0 1 1 49.9 68 M41 74 C32 71 26 64 24 57 M59 74 C68 71 74 64 76 57 M64 32 A6 7 0 1 1 63.9 32',
    },
    measurements: [
      { termId: 'atd', line: 'solid', path: 'M16 50 H84 M16 46 V54 M84 46 V54' },
      { termId: 'apd', line: 'dashed', path: 'M50 18 V82' },
      { termId: 'au', line: 'dotted', path: 'M50 17 A35 33 0 1 1 49.9 17' },
    ],
  },
  {
    id: 'limbs',
    image: BABY_IMAGES[20],
    measurements: [
      { termId: 'fl', line: 'solid', path: 'M38 77 L58 63 M36 74.2 L40 79.8 M56 60.2 L60 65.8' },
      { termId: 'hl', line: 'dashed', path: 'M34 54 L43 66' },
    ],
  },
];
