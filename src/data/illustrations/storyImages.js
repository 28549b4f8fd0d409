/** Covers by story id. */
export const STORY_COVERS = {
  'stork-finds-a-home': require('../../../assets/images/stories/stork-finds-a-home.webp'),
  'moon-in-the-teacup': require('../../../assets/images/stories/moon-in-the-teacup.webp'),
  'little-whale-listens': require('../../../assets/images/stories/little-whale-listens.webp'),
  'night-tram': require('../../../assets/images/stories/night-tram.webp'),
  'hedgehog-and-the-quilt': require('../../../assets/images/stories/hedgehog-and-the-quilt.webp'),
  'seed-under-the-snow': require('../../../assets/images/stories/seed-under-the-snow.webp'),
  'lantern-walk': require('../../../assets/images/stories/lantern-walk.webp'),
  'camel-who-carried-a-song': require('../../../assets/images/stories/camel-who-carried-a-song.webp'),
};

export const NIGHT_SKY_IMAGE = require('../../../assets/images/stories/night-sky.webp');
