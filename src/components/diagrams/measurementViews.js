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
        'M50 14 C52 10 48 10 50 8 C53 8 54 13 56 15 C70 19 77 33 77 47 C82 44 82 57 77 58 C76 76 65 88 50 88 C35 88 24 76 23 58 C18 57 18 44 23 47 C23 33 30 19 44 15 C46 13 47 8 50 8 Z',
      details: 'M44 26 C32 32 30 44 32 56 C33 68 38 74 44 77 M56 26 C68 32 70 44 68 56 C67 68 62 74 56 77',
    },
    measurements: [
      { termId: 'bpd', line: 'solid', path: 'M24 52 H76 M24 48 V56 M76 48 V56' },
      { termId: 'fod', line: 'dashed', path: 'M50 16 V87' },
      { termId: 'ku', line: 'dotted', path: 'M50 14 A27.5 37 0 1 1 49.9 14' },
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
